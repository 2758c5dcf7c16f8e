import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, spacing } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { InSteps } from './InSteps';

export function Card({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[useCardStyles().card, style]} />;
}

/** A card of rows with a line between each two. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useCardStyles();
  return (
    <Card role="list" style={styles.list}>
      <InSteps>
        {Children.map(Children.toArray(children), (row, index) => (
          <View role="listitem" style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </InSteps>
    </Card>
  );
}

export const useCardStyles = themedStyles((theme) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.lg,
    backgroundColor: theme.card,
    boxShadow: theme.shadow,
  },
  list: { gap: 0, paddingVertical: spacing.xs },
  divided: { borderTopWidth: 1, borderTopColor: theme.line },
}));
