import type { AttendanceDay } from '@talaan/core/attendance/api';
import { noRecord, timesOf } from '@talaan/core/attendance/marks';
import { formatWeekday } from '@talaan/core/common/calendar';
import { formatTime } from '@talaan/core/common/formats';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Facts } from '../../../components/Facts';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { dayChip } from '../looks';

interface Props {
  date: string;
  day: AttendanceDay | undefined;
  noClassReason: string | undefined;
  onEdit?: (date: string) => void;
}

export function DayCard({ date, day, noClassReason, onEdit }: Props) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { timeIn, timeOut } = timesOf(day ?? noRecord);
  const chip = dayChip(day, day?.status ? undefined : noClassReason);
  return (
    <Card testID="attendance-day" aria-live="polite">
      <Row align="spread">
        <Text variant="strong">{formatWeekday(date, language)}</Text>
        <Chip label={t('attendance.noRecord')} {...chip} />
      </Row>
      {day && (
        <Facts
          facts={[
            [t('attendance.timeIn'), timeIn && formatTime(timeIn)],
            [t('attendance.timeOut'), timeOut && formatTime(timeOut)],
          ]}
        />
      )}
      {!!noClassReason && (
        <Text tone="neutral">
          {day?.status ? t('attendance.notCounted', { reason: noClassReason }) : noClassReason}
        </Text>
      )}
      {onEdit && (
        <Row align="end">
          <Button
            kind="soft"
            icon="pen"
            label={t(day?.status ? 'common.edit' : 'attendance.markThisDay')}
            onPress={() => onEdit(date)}
          />
        </Row>
      )}
    </Card>
  );
}
