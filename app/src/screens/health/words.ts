import { formatDecimal, formatShort } from '@talaan/core/common/numbers';
import type { Dose, Visit } from '@talaan/core/health/api';
import type { BmiCategory } from '@talaan/core/health/bmi';
import { t } from 'i18next';

import type { ChipProps } from '../../components/Chip';

const units = { height: 'cm', weight: 'kg', temperature: '°C' };

export const signs = ['height', 'weight', 'temperature', 'pulse', 'bpSystolic'] as const;

/** A sign with its unit, or null if it wasn't taken. */
export function signText(visit: Visit, sign: (typeof signs)[number]): string | null {
  const value = visit[sign];
  if (value === null) return null;
  if (sign === 'pulse') return `${value}\u00a0bpm`;
  if (sign === 'bpSystolic') return `${value}/${visit.bpDiastolic}\u00a0mmHg`;
  return `${formatShort(value)}\u00a0${units[sign]}`;
}

export const formatBmi = (tenths: number) => formatDecimal(tenths, 1);

export const bloodTypeName = (type: string) =>
  type === 'unknown' ? t('health.unknown') : type.replace('-', '−');

export const doseName = ({ vaccine, dose }: Dose) => t('health.doseOf', { vaccine, dose });

export const doseStatusName = (status: Dose['status']) => t(`health.status_${status}`);

const doseTones = { complete: 'success', partial: 'info', due: 'warning' } as const;

export const doseChip = ({ status }: Dose): ChipProps => ({
  label: doseStatusName(status),
  tone: doseTones[status],
});

const categoryTones = {
  severelyWasted: 'danger',
  wasted: 'warning',
  underweight: 'warning',
  normal: 'success',
  overweight: 'warning',
  obese: 'danger',
  unclassified: 'neutral',
  unmeasured: 'neutral',
} as const;

export function categoryChip(category: BmiCategory | 'unclassified' | 'unmeasured'): ChipProps {
  return { label: t(`health.category_${category}`), tone: categoryTones[category] };
}
