import { StyleSheet } from 'react-native';

import type { Tone } from '../theme/colors';
import { radius } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: string;
  label: string;
  onPress: () => void;
  /** With a tone, the icon sits on its tint. */
  tone?: Tone | 'onFill';
}

export function IconButton({ icon, label, onPress, tone }: Props) {
  const theme = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, tone && { backgroundColor: theme[tone].tint }]}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
});
