import { useNavigation } from '@react-navigation/native';
import { sumOf } from '@talaan/core/common/numbers';
import { healthApi } from '@talaan/core/health/api';
import { useTranslation } from 'react-i18next';

import { useRead } from '../../hooks/useRead';
import type { Todo } from '../../navigation/area';

export function useHealthTodos(): Todo[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sections = useRead(healthApi.sections, {}).data ?? [];
  const waiting = [
    { title: t('health.toMeasure'), count: sumOf(sections, ({ students, measured }) => students - measured) },
    { title: t('health.stillDue'), count: sumOf(sections, ({ due }) => due) },
  ];
  return waiting
    .filter(({ count }) => count > 0)
    .map(({ title, count }) => ({
      key: title,
      title,
      detail: t('students.count', { count }),
      onPress: () => navigation.navigate('ClinicSections'),
    }));
}
