import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput, TextInputKeyPressEvent } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/form/Field';
import { Input } from '../../../components/Input';
import { useDialog } from '../../../stores/dialog';

/**
 * Takes what a reader types, a code to a line. Enter arrives as part of the text, so codes stay apart even on a
 * phone, which may not have cleared the box before the next one begins.
 */
export function ScanInput({ onScan }: { onScan: (code: string) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const input = useRef<TextInput>(null);
  const typed = useRef({ taken: '', unfinished: '' });
  const tabbedAway = useRef(false);
  const [listening, setListening] = useState(true);

  function read(text: string) {
    const { taken } = typed.current;
    const codes = text.slice(text !== taken && text.startsWith(taken) ? taken.length : 0).split(/[\n\r\t]/);
    const unfinished = codes.pop() ?? '';
    typed.current = { taken: text.slice(0, text.length - unfinished.length), unfinished };
    if (!unfinished) input.current?.clear();
    for (const code of codes) if (code.trim()) onScan(code.trim());
  }

  /** Some readers end a code with Tab. In an empty box, Tab leaves as usual. */
  function readTab(event: TextInputKeyPressEvent) {
    const { taken, unfinished } = typed.current;
    const isTab = event.nativeEvent.key === 'Tab';
    tabbedAway.current = isTab && !unfinished;
    if (!isTab || !unfinished) return;
    event.preventDefault();
    read(`${taken}${unfinished}\n`);
  }

  const resume = () => input.current?.focus();

  function regainFocus() {
    setListening(false);
    if (!tabbedAway.current && !useDialog.getState().open && navigation.isFocused()) resume();
    tabbedAway.current = false;
  }

  return (
    <>
      <Field label={t('attendance.scanCode')}>
        <Input
          ref={input}
          aria-label={t('attendance.scanCode')}
          autoFocus
          multiline
          numberOfLines={1}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={read}
          onKeyPress={readTab}
          onFocus={() => setListening(true)}
          onBlur={regainFocus}
        />
      </Field>
      {!listening && (
        <Banner
          tone="danger"
          message={t('attendance.paused')}
          trailing={<Button kind="plain" label={t('attendance.resume')} onPress={resume} />}
        />
      )}
    </>
  );
}
