import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';
import { themedStyles, useIsWide } from '../../theme/useTheme';
import { ButtonsFillRow } from '../Button';

/** With nothing in it, it only keeps the content clear of the home bar. */
export function Footer({ column, children }: { column: StyleProp<ViewStyle>; children: ReactNode }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const overTabBar = useNavigationState(({ type }) => type === 'tab');
  return (
    <View style={[!!children && styles.bar, !overTabBar && { paddingBottom: bottom }]}>
      {!!children && (
        <View style={[column, styles.content]}>
          <ButtonsFillRow value={!isWide}>{children}</ButtonsFillRow>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: { borderTopWidth: 1, borderTopColor: theme.line, backgroundColor: theme.card },
  content: { gap: spacing.sm, paddingVertical: spacing.md },
}));
