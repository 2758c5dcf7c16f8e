import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { radius } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

/** The accent's diagonal gradient, with rounded lower corners. */
export function Gradient({ colors, style, children, ...rest }: ViewProps & { colors?: [string, string] }) {
  const { gradient } = useTheme();
  const [from, to] = colors ?? gradient;
  // A browser doesn't paint a gradient whose id was first defined on a hidden screen.
  const id = useId().replace(/\W/g, '');
  return (
    <View {...rest} style={[styles.frame, { backgroundColor: from }, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={from} />
              <Stop offset="1" stopColor={to} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${id})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderBottomLeftRadius: radius.xl, borderBottomRightRadius: radius.xl },
});
