import { t } from 'i18next';

import type { ChipProps } from '../../components/Chip';

const tones = {
  pending: 'warning',
  paid: 'success',
  overdue: 'danger',
  approved: 'info',
  settled: 'success',
  defaulted: 'danger',
} as const;

/** Of an invoice's pending installments, only the next stands out. */
export function statusChip(status: keyof typeof tones, isNext = true): ChipProps {
  return {
    label: t(`fees.status_${status}`),
    tone: status === 'pending' && !isNext ? 'neutral' : tones[status],
  };
}
