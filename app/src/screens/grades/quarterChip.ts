import { stateOf, type QuarterProgress } from '@talaan/core/grades/progress';
import { t } from 'i18next';

import type { ChipProps } from '../../components/Chip';

const tones = { locked: 'success', partlyLocked: 'warning', draft: 'info', empty: 'neutral' } as const;

export function quarterChip(progress: QuarterProgress): ChipProps {
  const state = stateOf(progress);
  return {
    label: t(`grades.state_${state}`),
    tone: tones[state],
    icon: state === 'locked' ? 'lock' : undefined,
  };
}
