import { createContext, use, useState } from 'react';
import { StyleSheet, type View } from 'react-native';

import { ApiError } from '../api/api';
import { hasMouse } from '../platform/page';
import { showToast } from '../stores/toast';
import { radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const tones = { main: 'onFill', soft: 'accent', plain: 'accent', danger: 'danger' } as const;

export interface Action {
  icon: string;
  label: string;
  /** While a returned promise runs, the button is busy and ignores presses. Its ApiError becomes a toast. */
  onPress: () => unknown;
}

interface Props extends Omit<Action, 'icon'> {
  kind?: keyof typeof tones;
  icon?: string;
  /** For screen readers, where the label alone doesn't say what it acts on. */
  spokenLabel?: string;
  busy?: boolean;
  disabled?: boolean;
  grow?: boolean;
  /** At a computer, Enter then presses it. */
  autoFocus?: boolean;
}

const focus = (button: View | null) => button?.focus();

/** Set in a phone's footer, where the main button takes the spare width and one that wraps fills its line. */
export const ButtonsFillRow = createContext(false);

export function usePress() {
  const [running, setRunning] = useState(false);

  async function press(onPress: Action['onPress']) {
    const work = onPress();
    if (!(work instanceof Promise)) return;
    setRunning(true);
    try {
      await work;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      showToast(error.message, 'danger');
    } finally {
      setRunning(false);
    }
  }

  return { running, press };
}

export function Button(props: Props) {
  const { label, onPress, kind = 'main', icon, spokenLabel, busy, disabled, grow, autoFocus } = props;
  const theme = useTheme();
  const { running, press } = usePress();
  const fillsRow = use(ButtonsFillRow) && kind !== 'plain';
  const waiting = running || !!busy;
  const tone = tones[kind];

  return (
    <Touchable
      ref={autoFocus && hasMouse ? focus : undefined}
      aria-label={spokenLabel ?? label}
      aria-busy={waiting}
      disabled={disabled}
      onPress={() => !waiting && press(onPress)}
      style={[
        styles.button,
        kind === 'plain'
          ? styles.plain
          : { backgroundColor: kind === 'main' ? theme.fill : theme[tone].tint },
        (grow || fillsRow) && styles.grow,
        fillsRow && kind === 'main' && styles.growFirst,
        disabled && styles.disabled,
      ]}
    >
      {waiting ? <Spinner color={theme[tone].text} /> : icon && <Icon name={icon} tone={tone} size={14} />}
      <Text variant="strong" tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: 46,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  plain: { paddingHorizontal: spacing.sm },
  grow: { flexGrow: 1 },
  growFirst: { flexGrow: 100 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
