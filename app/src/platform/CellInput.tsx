import { useRef } from 'react';

import { Input, type InputProps } from '../components/Input';

export interface CellInputProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Text with several lines or columns was pasted. */
  onPasteCells: (clipboard: string) => void;
  onMove: (rows: 1 | -1) => void;
}

/** A cell of a sheet. It is multiline because a phone's one-line input drops a paste's line breaks. */
export function CellInput({ value, onChangeText, onPasteCells, onMove, ...inputProps }: CellInputProps) {
  const selection = useRef({ start: 0, end: value.length });

  function change(text: string) {
    if (!/[\t\n]/.test(text)) return onChangeText(text);
    const { start, end } = selection.current;
    const [before, after] = [value.slice(0, start), value.slice(end)];
    const kept = text.startsWith(before) && text.endsWith(after);
    onPasteCells(kept ? text.slice(before.length, text.length - after.length) : text);
  }

  return (
    <Input
      {...inputProps}
      value={value}
      multiline
      scrollEnabled={false}
      selectTextOnFocus
      returnKeyType="next"
      submitBehavior="submit"
      onChangeText={change}
      onSelectionChange={({ nativeEvent }) => {
        if (nativeEvent.selection.end <= value.length) selection.current = nativeEvent.selection;
      }}
      onSubmitEditing={() => onMove(1)}
    />
  );
}
