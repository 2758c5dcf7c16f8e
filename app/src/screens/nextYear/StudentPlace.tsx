import type { Plan, PlannedStudent } from '@talaan/core/nextYear/plan';
import { FAILURES_TO_STAY, levelAbove } from '@talaan/core/nextYear/rules';
import type { Placement } from '@talaan/core/school/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Select } from '../../components/Select';
import { dotted, useFormat } from '../../hooks/useFormat';
import { useIsWide } from '../../theme/useTheme';
import type { Rollover } from './useRollover';

/** Where the students of a section can go: a level up, the same level, or nowhere. */
export function useDestinations({ sections }: Plan) {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ gradeLevel }: Placement) => [
    ...[levelAbove(gradeLevel), gradeLevel]
      .flatMap((level) => sections.filter((section) => section.gradeLevel === level))
      .map((section) => ({
        value: section.id,
        label: dotted(section.gradeLevel === gradeLevel && t('nextYear.stays'), format.placement(section)),
      })),
    ...(['completes', 'undecided'] as const).map((value) => ({ value, label: t(`nextYear.${value}`) })),
  ];
}

export function StudentPlace({
  student,
  rollover: { plan, send },
}: {
  student: PlannedStudent;
  rollover: Rollover;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const destinationsFrom = useDestinations(plan);
  const { name, failedCount } = student;
  const placedIn = plan.sections.find(({ id }) => id === student.placedIn);

  const choice = (
    <>
      {failedCount > 0 && (
        <Chip
          label={t('nextYear.failed', { count: failedCount })}
          tone={failedCount < FAILURES_TO_STAY ? 'warning' : 'danger'}
        />
      )}
      {student.incomplete && <Chip label={t('nextYear.incomplete')} />}
      <View style={isWide ? styles.beside : styles.below}>
        <Select
          label={t('nextYear.placeOf', { name })}
          options={destinationsFrom(student.from)}
          value={student.destination}
          onChange={(destination) => send([student], destination)}
        />
      </View>
    </>
  );
  return (
    <ListRow
      title={name}
      detail={dotted(student.studentNo, format.placement(student.from))}
      trailing={placedIn ? <Chip icon="check" tone="success" label={format.placement(placedIn)} /> : choice}
    />
  );
}

const styles = StyleSheet.create({ beside: { width: 260 }, below: { width: '100%' } });
