import { wallClock } from '@talaan/core/common/dates';
import { formatDate, formatDay, formatTime } from '@talaan/core/common/formats';
import type { Placement } from '@talaan/core/school/api';
import { levelName, placementName, type GradeLevel } from '@talaan/core/school/levels';
import { useMemo } from 'react';

import { useSettings } from '../stores/settings';
import { useMe } from './useSession';

/** Dates and names in the user's language, on the school's clock. */
export function useFormat() {
  const language = useSettings((settings) => settings.language);
  const { timeZone } = useMe().school;
  return useMemo(
    () => ({
      language,
      today: () => wallClock(new Date(), timeZone).date,
      date: (date: string) => formatDate(date, language),
      day: (date: string) => formatDay(date, language),
      instant(instant: string) {
        const { date, time } = wallClock(new Date(instant), timeZone);
        return `${formatDate(date, language)}, ${formatTime(time)}`;
      },
      level: (level: GradeLevel) => levelName(level, language),
      placement: (placement: Placement) => placementName(placement, language),
    }),
    [language, timeZone],
  );
}

/** "Niña · Grade 10", leaving out what is missing. */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
