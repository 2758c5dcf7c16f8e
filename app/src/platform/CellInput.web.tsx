import type { ClipboardEvent } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';

import { Input } from '../components/Input';
import type { CellInputProps } from './CellInput';

export function CellInput({ onPasteCells, onMove, ...inputProps }: CellInputProps) {
  function paste(event: ClipboardEvent) {
    const clipboard = event.clipboardData.getData('text/plain');
    if (!/[\t\r\n]/.test(clipboard)) return;
    event.preventDefault();
    onPasteCells(clipboard);
  }

  function move(event: TextInputKeyPressEvent) {
    const { key, shiftKey } = event.nativeEvent as KeyboardEvent;
    if (!['Enter', 'ArrowDown', 'ArrowUp'].includes(key)) return;
    event.preventDefault();
    onMove(key === 'ArrowUp' || (key === 'Enter' && shiftKey) ? -1 : 1);
  }

  return (
    // Selected here and now: selectTextOnFocus waits a moment, and would swallow a quick typist's first digit.
    <div
      style={{ display: 'contents' }}
      onPaste={paste}
      onFocus={({ target }) => target instanceof HTMLInputElement && target.select()}
    >
      <Input {...inputProps} enterKeyHint="next" onKeyPress={move} />
    </div>
  );
}
