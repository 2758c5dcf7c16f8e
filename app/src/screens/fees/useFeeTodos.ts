import { useNavigation } from '@react-navigation/native';
import { feesApi } from '@talaan/core/fees/api';
import { formatPesos } from '@talaan/core/fees/words';
import { useTranslation } from 'react-i18next';

import { useRead } from '../../hooks/useRead';
import { useMay } from '../../hooks/useSession';
import type { Todo } from '../../navigation/area';

/** For a cashier: the promises to follow up, and the day's takings to count. */
export function useFeeTodos(): Todo[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const forCashier = { enabled: useMay('fees.write') };
  const notes = useRead(feesApi.openNotes, {}, forCashier).data?.filter(({ timing }) => timing !== 'later');
  const collected = useRead(feesApi.collections, {}, forCashier).data;
  const todos: Todo[] = [];

  if (forCashier.enabled && notes?.[0]) {
    const { timing } = notes[0];
    todos.push({
      key: 'promissoryNotes',
      title: t('fees.notes'),
      detail: t('fees.notesDue', { number: notes.length }),
      chip: { label: t(`fees.timing_${timing}`), tone: timing === 'past' ? 'danger' : 'warning' },
      dueToday: timing !== 'soon',
      onPress: () => navigation.navigate('OpenNotes'),
    });
  }
  if (collected?.receipts.length) {
    todos.push({
      key: 'collections',
      title: t('fees.collectedToday', { amount: formatPesos(collected.total) }),
      detail: t('fees.receiptCount', { count: collected.count }),
      onPress: () => navigation.navigate('Collections'),
    });
  }
  return todos;
}
