import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { radius } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface Props {
  /** A FontAwesome 5 solid icon. */
  name: string;
  tone?: Tone | 'onFill';
  size?: number;
}

export function Icon({ name, tone = 'neutral', size = 16 }: Props) {
  return <FontAwesome5 solid aria-hidden name={name} size={size} color={useTheme()[tone].text} />;
}

export function IconSquare({ name, tone = 'accent', size = 40 }: Props) {
  const backgroundColor = useTheme()[tone].tint;
  return (
    <View style={[styles.square, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} tone={tone} size={size * 0.44} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
});
