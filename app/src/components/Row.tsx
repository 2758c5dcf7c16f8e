import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme/tokens';

interface Props extends ViewProps {
  align?: 'start' | 'spread' | 'end';
}

/** Side by side, and onto the next line when large text or a narrow phone needs it. */
export function Row({ align = 'start', style, ...rest }: Props) {
  return <View {...rest} style={[styles.row, styles[align], style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  start: { justifyContent: 'flex-start' },
  spread: { justifyContent: 'space-between' },
  end: { justifyContent: 'flex-end' },
});
