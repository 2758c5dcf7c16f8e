import { statuses, type PackedAttendance } from '@talaan/core/attendance/api';
import { formatRate, noClassReasonOn, summaryOf, unpack } from '@talaan/core/attendance/rules';
import { monthsSpanning } from '@talaan/core/common/calendar';
import { formatDecimal } from '@talaan/core/common/numbers';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MonthCalendar } from '../../../components/calendar/MonthCalendar';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { TileGrid } from '../../../components/Tile';
import { useFormat } from '../../../hooks/useFormat';
import { useYear } from '../../../hooks/useYear';
import { spacing } from '../../../theme/tokens';
import { dayChip, statusLooks } from '../looks';
import { DayCard } from './DayCard';
import { YearTotals } from './YearTotals';

function Figure({ label, value, testID }: { label: string; value: string; testID: string }) {
  return (
    <Card accessible style={styles.figure}>
      <Text variant="label">{label}</Text>
      <Text variant="figure" testID={testID}>
        {value}
      </Text>
    </Card>
  );
}

interface Props {
  packed: PackedAttendance;
  /** Left out where the user may only read. */
  onEdit?: (date: string) => void;
}

/** A student's year, for them and for staff. It opens on the latest day that has a record. */
export function AttendanceYear({ packed, onEdit }: Props) {
  const { t } = useTranslation();
  const { year } = useYear();
  const today = useFormat().today();
  const isCramped = useWindowDimensions().width < 352;
  const attendance = useMemo(() => unpack(packed), [packed]);
  /** A month or a date. */
  const [picked, pick] = useState('');

  const dates = attendance.days.map(({ date }) => date);
  const inPicked = dates.filter((date) => date.startsWith(picked));
  const chosen = picked.length > 7 ? picked : (inPicked.findLast((date) => date <= today) ?? inPicked[0]);
  const month = (chosen ?? picked).slice(0, 7);
  const months = monthsSpanning([month, ...dates, ...(year ? [year.startsOn, year.endsOn] : [])]);
  const summary = summaryOf(attendance, month);
  const recordOn = (date: string) => attendance.days[dates.indexOf(date)];

  return (
    <>
      <TileGrid>
        <Figure label={t('attendance.rate')} value={formatRate(summary.rate)} testID="attendance-rate" />
        <Figure
          label={t('attendance.lateHours')}
          value={formatDecimal(summary.lateHours, 1)}
          testID="late-hours"
        />
      </TileGrid>
      <Card style={[styles.calendar, isCramped && styles.edgeToEdge]}>
        <MonthCalendar
          months={months}
          month={month}
          onTurn={pick}
          chosen={chosen}
          onChoose={pick}
          lookOf={(date) => dayChip(recordOn(date), noClassReasonOn(date, attendance))}
        />
        <Row testID="month-counts" style={styles.counts}>
          {statuses.map((status) => (
            <View key={status} accessible style={styles.count}>
              <Chip {...statusLooks[status]} label={String(summary[status])} />
              <Text variant="caption">{t(`attendance.${status}`)}</Text>
            </View>
          ))}
        </Row>
      </Card>
      {chosen && (
        <DayCard
          date={chosen}
          day={recordOn(chosen)}
          noClassReason={noClassReasonOn(chosen, attendance)}
          onEdit={onEdit}
        />
      )}
      <YearTotals attendance={attendance} />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, justifyContent: 'space-between', gap: 2 },
  calendar: { paddingTop: spacing.sm },
  // Seven thumb-sized days need the whole width of the smallest phones.
  edgeToEdge: { marginHorizontal: -spacing.lg, borderRadius: 0 },
  counts: { justifyContent: 'space-around' },
  count: { alignItems: 'center', gap: 2 },
});
