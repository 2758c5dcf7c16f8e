import { useNavigation } from '@react-navigation/native';
import type { SectionMember } from '@talaan/core/health/api';
import { roundsOf } from '@talaan/core/health/rules';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { dotted, useFormat } from '../../../hooks/useFormat';
import { doseName } from '../words';

/** Each opens for a correction. One student's dose is changed in their own record. */
export function RoundList({ sectionId, students }: { sectionId: string; students: SectionMember[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const rounds = roundsOf(students).filter(({ givenTo }) => givenTo.length > 1);
  if (rounds.length === 0) return null;
  return (
    <Section title={t('health.rounds')}>
      <ListCard>
        {rounds.map((round) => (
          <ListRow
            key={round.id}
            title={doseName(round)}
            detail={dotted(format.date(round.date), t('students.count', { count: round.givenTo.length }))}
            onPress={() => navigation.navigate('RoundForm', { sectionId, round: round.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
