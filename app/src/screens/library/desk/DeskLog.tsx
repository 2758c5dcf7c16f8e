import { useNavigation } from '@react-navigation/native';
import { daysOverdue } from '@talaan/core/library/rules';
import { listName } from '@talaan/core/students/names';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { dotted, useFormat } from '../../../hooks/useFormat';
import type { DeskEntry } from './useDeskLog';

const MOST_SHOWN = 100;

function EntryRow({ entry }: { entry: DeskEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const number = t('library.number', { accessionNo: entry.accessionNo });
  if ('problem' in entry) {
    return (
      <ListRow
        title={number}
        detail={entry.problem}
        trailing={<Chip tone="danger" icon="times" label={t('library.notDone')} />}
      />
    );
  }

  const { id, studentId, student, bookTitle, dueAt, returnedAt } = entry.loan;
  const daysLate = returnedAt ? daysOverdue({ dueAt, returnedAt: null }, returnedAt) : 0;
  return (
    <ListRow
      title={bookTitle}
      body={listName(student)}
      detail={dotted(
        number,
        t('library.dueOn', { date: format.date(dueAt) }),
        daysLate > 0 && t('library.daysLate', { count: daysLate }),
      )}
      trailing={<Chip tone="success" icon="check" label={t(`library.done_${entry.task}`)} />}
      onPress={() => navigation.navigate('LoanForm', { studentId, id })}
    />
  );
}

export function DeskLog({ entries }: { entries: DeskEntry[] }) {
  const { t } = useTranslation();
  if (entries.length === 0) return null;
  return (
    <Section title={t('library.justNow')}>
      <ListCard>
        {entries.slice(0, MOST_SHOWN).map((entry, index) => (
          <EntryRow key={entries.length - index} entry={entry} />
        ))}
      </ListCard>
    </Section>
  );
}
