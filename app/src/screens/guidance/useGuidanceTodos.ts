import { useNavigation } from '@react-navigation/native';
import { guidanceApi } from '@talaan/core/guidance/api';
import { useTranslation } from 'react-i18next';

import { useRead } from '../../hooks/useRead';
import type { Todo } from '../../navigation/area';

/** Counts only: Home is often in view of whoever walks in. */
export function useGuidanceTodos(): Todo[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waiting = useRead(guidanceApi.waiting, {}).data;
  if (!waiting) return [];
  return (['requests', 'today', 'unclosed'] as const)
    .filter((group) => waiting[group] > 0)
    .map((group) => ({
      key: `guidance ${group}`,
      title: t(`guidance.group_${group}`),
      detail: t(group === 'requests' ? 'students.count' : 'guidance.count', { count: waiting[group] }),
      dueToday: group !== 'unclosed',
      onPress: () => navigation.navigate('Agenda'),
    }));
}
