import { StyleSheet, View } from 'react-native';

import { radius, TOUCH_TARGET } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

export function Initials({ name, tone = 'accent' }: { name: string; tone?: 'accent' | 'onFill' }) {
  const [first = '', ...others] = name.split(/\s+/).map((word) => [...word][0]);
  return (
    <View aria-hidden style={[styles.square, { backgroundColor: useTheme()[tone].tint }]}>
      <Text variant="strong" tone={tone} allowFontScaling={false}>
        {(first + (others.at(-1) ?? '')).toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
