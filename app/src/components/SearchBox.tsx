import { View } from 'react-native';

import { spacing } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';

export function SearchBox({ label, ...rest }: InputProps & { label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        {...rest}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search" size={14} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: { justifyContent: 'center' },
  input: { paddingLeft: 40, backgroundColor: theme.card, boxShadow: theme.shadow },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
}));
