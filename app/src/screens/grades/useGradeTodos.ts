import { useNavigation } from '@react-navigation/native';
import { gradesApi } from '@talaan/core/grades/api';
import { stateOf, workingQuarter } from '@talaan/core/grades/progress';
import { quarterName } from '@talaan/core/grades/rules';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';
import { useMay, useMe } from '../../hooks/useSession';
import type { Todo } from '../../navigation/area';
import { quarterChip } from './quarterChip';

/** For a teacher, each quarter that is begun but not locked. For the office, one line about them all. */
export function useGradeTodos(): Todo[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const me = useMe();
  const overseesAll = useMay('grades.unlock');
  const classes = useRead(gradesApi.progress, {}).data ?? [];
  const quarters = classes.flatMap((taught) => taught.progress.map((progress) => ({ taught, ...progress })));

  const own = quarters
    .filter(
      ({ taught, entered, locked, expected }) =>
        taught.teacherId === me.id && taught.mayWrite && entered > 0 && locked < expected,
    )
    .map(({ taught, ...progress }) => ({
      key: taught.classId + progress.quarter,
      title: `${taught.subjectName} ${quarterName(progress.quarter, taught)}: ${format.placement(taught)}`,
      detail: t('grades.entered', progress),
      chip: quarterChip(progress),
      onPress: () =>
        navigation.navigate('ClassSheet', { classId: taught.classId, quarter: String(progress.quarter) }),
    }));

  const working = workingQuarter(quarters);
  const current = quarters.filter(({ quarter }) => quarter === working);
  const locked = current.filter((progress) => stateOf(progress) === 'locked').length;
  const begun = current.find(({ entered }) => entered > 0);
  if (!overseesAll || !begun || locked === current.length) return own;
  const detail = t('grades.lockedClasses', {
    locked,
    total: current.length,
    quarter: quarterName(working, begun.taught),
  });
  return [
    ...own,
    { key: 'grades', title: t('grades.title'), detail, onPress: () => navigation.navigate('ClassList') },
  ];
}
