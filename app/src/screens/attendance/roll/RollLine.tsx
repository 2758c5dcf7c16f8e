import { statuses, type RollRow, type Status } from '@talaan/core/attendance/api';
import { tappedMark } from '@talaan/core/attendance/marks';
import { formatTime } from '@talaan/core/common/formats';
import { listName } from '@talaan/core/students/names';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Input } from '../../../components/Input';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { longestWord, Words } from '../../../components/Words';
import { radius, spacing, TOUCH_TARGET } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { letterOf, markChip, statusLooks } from '../looks';
import type { RollKeys } from './rollKeys';
import type { RollDraft } from './useRollDraft';

interface Props {
  row: RollRow;
  index: number;
  startTime: string;
  status: Status | null;
  minutesText: string;
  problem: string | undefined;
  disputed: boolean;
  /** On a day yet to come, a student is excused or unmarked. */
  ahead: boolean;
  readOnly: boolean;
  keys: RollKeys;
  onChange: RollDraft['change'];
}

/** Its props are plain values, so that a tap redraws one line and not forty. */
export const RollLine = memo(function RollLine(props: Props) {
  const { row, index, startTime, status, minutesText, problem, disputed, ahead, readOnly, keys, onChange } =
    props;
  const { t } = useTranslation();
  const theme = useTheme();
  const name = listName(row);
  const mark = tappedMark(row, startTime, status);
  const choices: readonly Status[] = ahead ? ['excused'] : statuses;
  const time = mark.timeIn ?? row.firstScan;

  function choose(chosen: Status) {
    if (chosen !== status || ahead)
      onChange(row, tappedMark(row, startTime, chosen === status ? null : chosen));
  }

  return (
    <View style={styles.line}>
      <Row align="end">
        <Words room={Math.max(100, longestWord(name) * 8.5)}>
          <Text variant="strong">{name}</Text>
          {time && (
            <Text variant="caption">
              {t(mark.timeIn ? 'attendance.cameAt' : 'attendance.atGate', { time: formatTime(time) })}
            </Text>
          )}
          {disputed && (
            <Text variant="caption" tone="warning">
              {t('common.theirValue', { value: markChip(row).label })}
            </Text>
          )}
        </Words>
        <View role="radiogroup" aria-label={name} style={styles.choices}>
          {choices.map((choice) => {
            const { tone } = statusLooks[choice];
            const checked = choice === status;
            return (
              <Touchable
                key={choice}
                role="radio"
                aria-label={t(`attendance.${choice}`)}
                aria-checked={checked}
                disabled={readOnly}
                {...(!readOnly && keys.propsOf({ index, choice, choices, status, choose }))}
                onPress={() => choose(choice)}
                style={[
                  styles.choice,
                  checked && { backgroundColor: theme[tone].tint, borderColor: theme[tone].text },
                ]}
              >
                <Text
                  variant={checked ? 'strong' : 'caption'}
                  tone={checked ? tone : 'neutral'}
                  maxFontSizeMultiplier={1.4}
                >
                  {letterOf(choice)}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </Row>
      {status === 'late' && (
        <Row align="end">
          <Text role={problem ? 'alert' : undefined} variant="caption" tone={problem ? 'danger' : 'neutral'}>
            {problem ?? t('attendance.lateMinutes')}
          </Text>
          <Input
            aria-label={`${t('attendance.lateMinutes')}: ${name}`}
            inputMode="numeric"
            readOnly={readOnly || !!mark.timeIn}
            invalid={!!problem}
            value={minutesText}
            onChangeText={(text) => onChange(row, mark, text)}
            style={styles.minutes}
          />
        </Row>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { gap: spacing.xs, paddingVertical: 10 },
  choices: { flexDirection: 'row', gap: 2 },
  choice: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.pill,
  },
  minutes: { width: 72, minHeight: TOUCH_TARGET, textAlign: 'right' },
});
