import type { AttendanceDay, RollProgress, Status } from '@talaan/core/attendance/api';
import { rollStateOf } from '@talaan/core/attendance/marks';
import { t } from 'i18next';

import type { ChipProps } from '../../components/Chip';

export const statusLooks = {
  present: { tone: 'success', icon: 'check' },
  late: { tone: 'warning', icon: 'clock' },
  absent: { tone: 'danger', icon: 'times' },
  excused: { tone: 'info', icon: 'file-medical' },
} as const;

export const letterOf = (status: Status) => t(`attendance.${status}`).charAt(0);

export function markChip({ status, lateMinutes }: Pick<AttendanceDay, 'status' | 'lateMinutes'>): ChipProps {
  if (!status) return { tone: 'neutral', icon: 'door-open', label: t('attendance.rollNotTaken') };
  const label = lateMinutes ? t('attendance.lateBy', { minutes: lateMinutes }) : t(`attendance.${status}`);
  return { ...statusLooks[status], label };
}

export function dayChip(
  day: AttendanceDay | undefined,
  noClassReason: string | undefined,
): ChipProps | undefined {
  if (noClassReason) return { tone: 'neutral', icon: 'minus', label: t('attendance.noClass') };
  return day && markChip(day);
}

const rollTones = { noClass: 'neutral', notTaken: 'warning', begun: 'warning', taken: 'success' } as const;

export function rollChip(progress: RollProgress): ChipProps {
  const state = rollStateOf(progress);
  return { tone: rollTones[state], label: t(`attendance.${state}`, progress) };
}
