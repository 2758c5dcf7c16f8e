import { View } from 'react-native';

import { spacing } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, detail, checked, onChange, disabled }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon name="check" tone="onFill" size={12} />}
      </View>
      <View style={styles.words}>
        <Text>{label}</Text>
        {!!detail && <Text variant="caption">{detail}</Text>}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 6,
    borderColor: theme.neutral.text,
  },
  checked: { borderColor: theme.fill, backgroundColor: theme.fill },
  words: { flex: 1 },
}));
