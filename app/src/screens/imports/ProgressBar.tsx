import { View } from 'react-native';

import { Text } from '../../components/Text';
import { radius, spacing } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

export function ProgressBar({ label, done, total }: { label: string; done: number; total: number }) {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.whole}
    >
      <Text variant="caption">{label}</Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * done) / total}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  whole: { alignSelf: 'stretch', gap: spacing.xs },
  track: { height: 8, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: theme.accent.tint },
  fill: { height: '100%', backgroundColor: theme.accent.text },
}));
