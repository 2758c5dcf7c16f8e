import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../../components/form/Field';
import { Input } from '../../../components/Input';

/** It empties at Enter and keeps the focus, so the next book can be scanned while the last is being saved. */
export function AccessionBox({
  hint,
  onEnter,
  onEmptyEnter,
}: {
  hint: string;
  onEnter: (accessionNo: string) => void;
  onEmptyEnter?: () => void;
}) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  return (
    <Field label={t('library.accessionNo')} hint={hint}>
      <Input
        aria-label={t('library.accessionNo')}
        autoFocus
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
