import { formatTime } from '@talaan/core/common/formats';
import type { SessionHeading } from '@talaan/core/guidance/api';
import type { SessionStatus } from '@talaan/core/guidance/rules';
import { t } from 'i18next';

import { Chip } from '../../components/Chip';
import { dotted, useFormat } from '../../hooks/useFormat';

const tones = {
  requested: 'warning',
  scheduled: 'info',
  completed: 'success',
  cancelled: 'neutral',
  no_show: 'danger',
} as const;

export const sessionStatusName = (status: SessionStatus) => t(`guidance.status_${status}`);

export function SessionChip({ status }: { status: SessionStatus }) {
  return <Chip label={sessionStatusName(status)} tone={tones[status]} />;
}

export function useSessionRow() {
  const format = useFormat();
  return ({ date, time, status, counselorName }: SessionHeading) => ({
    title: dotted(format.date(date), time && formatTime(time)),
    detail: counselorName,
    trailing: <SessionChip status={status} />,
  });
}
