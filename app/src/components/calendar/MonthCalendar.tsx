import { formatWeekday, weekdayNames, weeksOfMonth } from '@talaan/core/common/calendar';
import { monthName } from '@talaan/core/common/formats';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { dotted, useFormat } from '../../hooks/useFormat';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { ChipProps } from '../Chip';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  /** Those that can be turned to, as YYYY-MM. */
  months: string[];
  month: string;
  onTurn: (month: string) => void;
  chosen: string | undefined;
  onChoose: (date: string) => void;
  lookOf?: (date: string) => ChipProps | undefined;
}

export function MonthCalendar({ months, month, onTurn, chosen, onChoose, lookOf }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { language } = useFormat();

  function arrow(step: -1 | 1) {
    const next = months[months.indexOf(month) + step];
    return (
      <Touchable
        aria-label={t(step < 0 ? 'common.previousMonth' : 'common.nextMonth')}
        disabled={!next}
        onPress={() => next && onTurn(next)}
        style={[styles.centred, !next && styles.disabled]}
      >
        <Icon name={step < 0 ? 'chevron-left' : 'chevron-right'} />
      </Touchable>
    );
  }

  function day(date: string) {
    const look = lookOf?.(date);
    return (
      <Touchable
        key={date}
        aria-label={dotted(formatWeekday(date, language), look?.label)}
        aria-current={date === chosen}
        onPress={() => onChoose(date)}
        style={[styles.column, styles.centred]}
      >
        <View
          style={[
            styles.circle,
            styles.centred,
            look?.tone && { backgroundColor: theme[look.tone].tint },
            date === chosen && { borderColor: theme.accent.text },
          ]}
        >
          <Text variant="caption" tone={look?.tone} maxFontSizeMultiplier={1.3} style={look && styles.bold}>
            {Number(date.slice(8))}
          </Text>
          {look?.icon && <Icon name={look.icon} tone={look.tone} size={9} />}
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.week}>
        {arrow(-1)}
        <Text
          variant="heading"
          role="heading"
          aria-level={2}
          aria-live="polite"
          centered
          style={styles.column}
        >
          {monthName(month, language)} {month.slice(0, 4)}
        </Text>
        {arrow(1)}
      </View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weekdayNames(language).map((name) => (
          <Text key={name} variant="label" centered maxFontSizeMultiplier={1.2} style={styles.column}>
            {name.slice(0, 3)}
          </Text>
        ))}
      </View>
      {weeksOfMonth(month).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((date, column) => (date ? day(date) : <View key={column} style={styles.column} />))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // It reaches into its card's padding, so that seven thumb-sized days fit a small phone.
  calendar: { gap: 2, marginHorizontal: -10 },
  week: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { marginBottom: spacing.xs },
  column: { flex: 1, minWidth: 0 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: '94%',
    maxWidth: TOUCH_TARGET,
    aspectRatio: 1,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.pill,
  },
  bold: { fontWeight: '700' },
  disabled: { opacity: 0.3 },
});
