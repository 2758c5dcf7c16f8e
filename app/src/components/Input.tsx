import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { INPUT_HEIGHT, radius, spacing } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';

export interface InputProps extends TextInputProps {
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ invalid, style, onFocus, onBlur, ...rest }: InputProps) {
  const styles = useInputStyles();
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      placeholderTextColor={useTheme().neutral.text}
      // A shared computer must not offer one child's details to the next user.
      autoComplete="off"
      aria-invalid={invalid}
      {...rest}
      style={[styles.box, styles.text, style, focused && styles.focused, invalid && styles.invalid]}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
    />
  );
}

export const useInputStyles = themedStyles((theme) => ({
  box: {
    minHeight: INPUT_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.md,
    backgroundColor: theme.neutral.tint,
  },
  // Below 16, a phone's browser zooms in on the field.
  text: { fontSize: 16, color: theme.text, outlineWidth: 0, outlineStyle: 'solid' },
  focused: { borderColor: theme.accent.text, backgroundColor: theme.card },
  invalid: { borderColor: theme.danger.text },
}));
