import { partOfDay } from '@talaan/core/dashboard/greeting';
import { getHours } from 'date-fns/getHours';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

function everyMinute(tick: () => void) {
  const timer = setInterval(tick, 60_000);
  return () => clearInterval(timer);
}

/** By the device's clock, unlike the dates in records. */
export function useGreeting(): string {
  const { t } = useTranslation();
  const part = useSyncExternalStore(everyMinute, () => partOfDay(getHours(new Date())));
  return t(`home.${part}`);
}
