import { formatShort, parseDecimal } from '@talaan/core/common/numbers';
import { useState } from 'react';

import { useField } from './Field';

/** A whole count of the smallest unit. Text that is no number stays text, for the schema to refuse. */
export const typedNumber = (text: string, decimals = 2) => parseDecimal(text, decimals) ?? (text || null);

/** A number in a form, whose input keeps showing it as it was typed. */
export function useNumberField(name: string, decimals = 2) {
  const describe = (value: number | string) =>
    typeof value === 'number' ? formatShort(value, decimals) : value;
  const field = useField(name, describe);
  const [typed, setTyped] = useState('');
  const input = {
    value: typedNumber(typed, decimals) === field.value ? typed : describe(field.value ?? ''),
    onChangeText(text: string) {
      setTyped(text);
      field.onChange(typedNumber(text, decimals));
    },
  };
  return { ...field, input };
}
