import { useNavigation } from '@react-navigation/native';
import { libraryApi } from '@talaan/core/library/api';
import { bySection } from '@talaan/core/library/rules';
import { listName } from '@talaan/core/students/names';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Screen } from '../../components/frame/Screen';
import { InSteps } from '../../components/InSteps';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { dotted, useFormat } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';

export function OverdueBooksScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const read = useRead(libraryApi.overdue, {});
  return (
    <Screen
      title={t('library.overdueBooks')}
      subtitle={read.data && t('library.bookCount', { count: read.data.length })}
      read={read}
      empty={{ icon: 'check', tone: 'success', title: t('library.noneOverdue') }}
    >
      {(overdue) => (
        <InSteps step={2}>
          {bySection(overdue).map(({ placement, loans }) => {
            const title = placement ? format.placement(placement) : t('students.notEnrolled');
            return (
              <Section key={title} title={title}>
                <ListCard>
                  {loans.map(({ id, studentId, student, bookTitle, accessionNo, dueAt, daysOverdue }) => (
                    <ListRow
                      key={id}
                      title={listName(student)}
                      body={bookTitle}
                      detail={dotted(
                        t('library.number', { accessionNo }),
                        t('library.dueOn', { date: format.day(dueAt) }),
                      )}
                      trailing={<Chip tone="danger" label={t('library.daysLate', { count: daysOverdue })} />}
                      onPress={() => navigation.navigate('StudentLoans', { studentId })}
                    />
                  ))}
                </ListCard>
              </Section>
            );
          })}
        </InSteps>
      )}
    </Screen>
  );
}
