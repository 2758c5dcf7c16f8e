import { useNavigation } from '@react-navigation/native';
import { feesApi, type OpenNote } from '@talaan/core/fees/api';
import { formatPesos } from '@talaan/core/fees/words';
import { listName } from '@talaan/core/students/names';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { Screen } from '../../../components/frame/Screen';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useFormat } from '../../../hooks/useFormat';
import { useRead } from '../../../hooks/useRead';
import { useMay } from '../../../hooks/useSession';
import { RowAmount } from '../Amounts';
import { statusChip } from '../statusChip';

function NoteRow({
  note: { id, student, yearId, promisedDate, amount, status, balance },
}: {
  note: OpenNote;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const mayWrite = useMay('fees.write');
  return (
    <ListRow
      title={listName(student)}
      detail={[
        t('fees.promisedFor', { date: format.date(promisedDate) }),
        balance > 0 ? t('fees.balanceOf', { amount: formatPesos(balance) }) : t('fees.nothingToPay'),
      ].join('\n')}
      trailing={<RowAmount amount={amount} chip={statusChip(status)} />}
      onPress={() =>
        mayWrite
          ? navigation.navigate('PromissoryNoteForm', { studentId: student.id, yearId, id })
          : navigation.navigate('StudentFees', { studentId: student.id })
      }
    />
  );
}

export function OpenNotesScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('fees.notes')}
      subtitle={t('fees.notesCaption')}
      read={useRead(feesApi.openNotes, {})}
      empty={{ icon: 'file-signature', title: t('fees.noOpenNotes') }}
    >
      {(notes) =>
        [...new Set(notes.map(({ timing }) => timing))].map((timing) => (
          <Section key={timing} title={t(`fees.timing_${timing}`)}>
            <ListCard>
              {notes.map((note) => note.timing === timing && <NoteRow key={note.id} note={note} />)}
            </ListCard>
          </Section>
        ))
      }
    </Screen>
  );
}
