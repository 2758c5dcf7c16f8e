import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Field } from '../../../components/form/Field';
import { Input } from '../../../components/Input';

interface Props {
  hint: string;
  /** While a dialog has the focus. The box then takes it back. */
  paused?: boolean;
  onEnter: (accessionNo: string) => void;
  onEmptyEnter?: () => void;
}

/** It empties at Enter and keeps the focus, so the next book can be scanned while the last is being saved. */
export function AccessionBox({ hint, paused, onEnter, onEmptyEnter }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const input = useRef<TextInput>(null);
  const listening = useIsFocused() && !paused;
  useEffect(() => {
    if (listening) input.current?.focus();
  }, [listening]);

  return (
    <Field label={t('library.accessionNo')} hint={hint}>
      <Input
        aria-label={t('library.accessionNo')}
        ref={input}
        autoCapitalize="characters"
        autoCorrect={false}
        blurOnSubmit={false}
        enterKeyHint="go"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={({ nativeEvent }) => {
          const accessionNo = nativeEvent.text.trim();
          setTyped('');
          if (accessionNo) onEnter(accessionNo);
          else onEmptyEnter?.();
        }}
      />
    </Field>
  );
}
