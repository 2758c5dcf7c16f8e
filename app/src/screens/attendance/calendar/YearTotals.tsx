import { statuses } from '@talaan/core/attendance/api';
import { formatRate, schoolDaysOf, summaryOf, type Attendance } from '@talaan/core/attendance/rules';
import { monthName } from '@talaan/core/common/formats';
import { formatDecimal } from '@talaan/core/common/numbers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Facts } from '../../../components/Facts';
import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { useTableStyles } from '../../../components/tableStyles';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { statusLooks } from '../looks';

export function YearTotals({ attendance }: { attendance: Attendance }) {
  const { t } = useTranslation();
  const table = useTableStyles();
  const { language } = useFormat();
  const months = [...new Set(schoolDaysOf(attendance).map(({ date }) => date.slice(0, 7)))];
  if (months.length === 0) return null;
  const year = summaryOf(attendance);

  function row(month?: string) {
    const summary = month ? summaryOf(attendance, month) : year;
    const variant = month ? 'body' : 'strong';
    return (
      <View key={month} role="row" style={[table.row, styles.row]}>
        <Text role="rowheader" variant={variant} style={styles.month}>
          {month ? monthName(month, language).slice(0, 3) : t('attendance.total')}
        </Text>
        {statuses.map((status) => (
          <Text key={status} role="cell" variant={variant} centered style={styles.count}>
            {summary[status]}
          </Text>
        ))}
        <Text role="cell" variant={variant} style={styles.rate}>
          {formatRate(summary.rate)}
        </Text>
      </View>
    );
  }

  return (
    <Section title={t('attendance.wholeYear')}>
      <Card>
        <Facts
          facts={[
            [t('attendance.rate'), formatRate(year.rate)],
            [t('attendance.lateHours'), formatDecimal(year.lateHours, 1)],
          ]}
        />
        <View role="table" aria-label={t('attendance.wholeYear')}>
          <View role="row" style={table.head}>
            <Text role="columnheader" variant="label" style={styles.month}>
              {t('attendance.month')}
            </Text>
            {statuses.map((status) => (
              <View key={status} role="columnheader" style={styles.count}>
                <View accessible role="img" aria-label={t(`attendance.${status}`)}>
                  <Icon name={statusLooks[status].icon} tone={statusLooks[status].tone} size={12} />
                </View>
              </View>
            ))}
            <Text role="columnheader" aria-label={t('attendance.rate')} variant="label" style={styles.rate}>
              %
            </Text>
          </View>
          {months.map(row)}
          {row()}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 38 },
  month: { flex: 5 },
  count: { flex: 3, alignItems: 'center' },
  rate: { flex: 6, textAlign: 'right' },
});
