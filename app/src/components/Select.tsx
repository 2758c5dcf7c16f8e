import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { radius, spacing, TOUCH_TARGET } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Button } from './Button';
import type { Option } from './Choices';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { useInputStyles } from './Input';
import { OptionFinder } from './OptionFinder';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LONGEST_TO_SCROLL = 40;

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Draws it as a pill of this tone instead of as a form's input. */
  pill?: 'accent' | 'onFill';
  invalid?: boolean;
  disabled?: boolean;
}

/** The system's own picker, behind a box in the app's style. A long list is searched instead. */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  pill,
  invalid,
  disabled,
}: Props<Value>) {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const input = useInputStyles();
  // A wheel rests on other options on its way, so it chooses only on Done.
  const [turnedTo, setTurnedTo] = useState<Value>();
  const closeWheel = () => setTurnedTo(undefined);
  const isWheel = Platform.OS === 'ios';
  const isLong = options.length > LONGEST_TO_SCROLL;
  const [finding, setFinding] = useState(false);
  const shown = options.find((option) => option.value === value)?.label;

  function open() {
    if (isLong) setFinding(true);
    else setTurnedTo(shown === undefined ? options[0]?.value : value);
  }

  function choose(chosen: Value) {
    closeWheel();
    if (chosen !== value) onChange(chosen);
  }

  const picker = (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      enabled={!disabled}
      selectedValue={turnedTo ?? value}
      onValueChange={(chosen) => (isWheel ? setTurnedTo(chosen) : choose(chosen))}
      style={!isWheel && styles.cover}
      itemStyle={{ color: theme.text }}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  return (
    <View
      style={[
        styles.box,
        pill ? [styles.pill, { backgroundColor: theme[pill].tint }] : input.box,
        invalid && input.invalid,
      ]}
    >
      <Text
        aria-hidden
        tone={pill ?? (value ? undefined : 'neutral')}
        style={[styles.value, pill && styles.pillValue]}
      >
        {shown}
      </Text>
      <Icon name="chevron-down" tone={pill} size={12} />
      {isWheel || isLong ? (
        <Touchable
          aria-label={`${label}, ${shown}`}
          disabled={disabled}
          onPress={open}
          style={styles.opener}
        />
      ) : (
        picker
      )}
      {finding && (
        <OptionFinder
          label={label}
          options={options}
          value={value}
          onChange={choose}
          onClose={() => setFinding(false)}
        />
      )}
      {turnedTo !== undefined && (
        <Dialog
          title={label}
          onClose={closeWheel}
          actions={<Button label={t('common.done')} onPress={() => choose(turnedTo)} />}
        >
          {picker}
        </Dialog>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    maxWidth: '100%',
  },
  pill: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.md + 2, borderRadius: radius.pill },
  value: { flexShrink: 1, fontSize: 16 },
  pillValue: { fontSize: 13, fontWeight: '700' },
  opener: { position: 'absolute', inset: 0 },
  cover: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    // TalkBack skips a view that is wholly transparent.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
    fontSize: 16,
    color: theme.text,
    backgroundColor: theme.card,
  },
}));
