import { View } from 'react-native';

import { radius, spacing } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  detail: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch: the system's own is too small a target in a browser. */
export function Toggle({ label, detail, on, onChange }: Props) {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={on} onPress={() => onChange(!on)} style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
      <View style={[styles.track, on && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, gap: 2 },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: theme.neutral.text },
  on: { alignItems: 'flex-end', backgroundColor: theme.accent.text },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: theme.card },
}));
