import { radius, spacing } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** One value, or a list where several may be chosen. */
  chosen: Value | Value[] | null;
  onPress: (value: Value) => void;
  disabled?: boolean;
}

/** Pills to choose from. They wrap, since a sideways drag belongs to the tabs. */
export function Choices<Value>({ label, options, chosen, onPress, disabled }: Props<Value>) {
  const styles = useStyles();
  const several = Array.isArray(chosen);
  return (
    <Row role={several ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option) => {
        const checked = several ? chosen.includes(option.value) : chosen === option.value;
        return (
          <Touchable
            key={String(option.value)}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={checked}
            disabled={disabled}
            onPress={() => onPress(option.value)}
            style={[styles.pill, checked && styles.checked]}
          >
            {several && checked && <Icon name="check" tone="onFill" size={11} />}
            <Text variant="small" tone={checked ? 'onFill' : 'neutral'} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function toggled<Value>(list: readonly Value[], value: Value): Value[] {
  return list.includes(value) ? list.filter((other) => other !== value) : [...list, value];
}

const useStyles = themedStyles((theme) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: theme.neutral.tint,
  },
  checked: { backgroundColor: theme.fill },
  label: { flexShrink: 1, fontSize: 14 },
}));
