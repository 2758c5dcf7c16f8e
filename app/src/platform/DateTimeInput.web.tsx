import type { SyntheticEvent } from 'react';

import { INPUT_HEIGHT, radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { DateTimeInputProps } from './DateTimeInput';

// The browser reports a half-typed or impossible date as empty. This fails the form's check instead.
const UNFINISHED = 'unfinished';

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  invalid,
  readOnly,
  onSubmit,
  inputRef,
}: DateTimeInputProps) {
  const theme = useTheme();

  function report({ currentTarget: input }: SyntheticEvent<HTMLInputElement>) {
    const typed = input.validity.badInput ? UNFINISHED : input.value || null;
    if (typed !== value) onChange(typed);
  }

  return (
    <input
      ref={inputRef}
      type={mode}
      max={mode === 'date' ? '9999-12-31' : undefined}
      aria-label={label}
      aria-invalid={invalid}
      readOnly={readOnly}
      value={value === UNFINISHED ? '' : (value ?? '')}
      onChange={report}
      onKeyUp={report}
      onBlur={report}
      onKeyDown={({ key }) => key === 'Enter' && onSubmit?.()}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: INPUT_HEIGHT,
        padding: `0 ${spacing.md}px`,
        border: `2px solid ${invalid ? theme.danger.text : 'transparent'}`,
        borderRadius: radius.md,
        outlineColor: theme.accent.text,
        background: theme.neutral.tint,
        color: value ? theme.text : theme.neutral.text,
        font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
      }}
    />
  );
}
