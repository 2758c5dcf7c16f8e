import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasMouse } from '../../platform/page';
import { TOUCH_TARGET } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Input, type InputProps } from '../Input';
import { Field, useField, type FieldProps } from './Field';
import { useNumberField } from './useNumberField';

type TypedFieldProps = FieldProps & Omit<InputProps, 'value' | 'onChangeText'>;

const keyboards = {
  words: { autoCapitalize: 'words', autoCorrect: false },
  sentences: { autoCapitalize: 'sentences' },
  code: { autoCapitalize: 'none', autoCorrect: false },
  digits: { inputMode: 'numeric' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
} as const;

// At a computer the focus stays, so that Enter sends a failed save again.
const blurOnSubmit = hasMouse ? false : undefined;

function inputPropsOf(
  { attach, invalid, readOnly, submit }: Omit<ReturnType<typeof useField>, 'onChange'>,
  label: string,
) {
  return { ref: attach, invalid, readOnly, blurOnSubmit, onSubmitEditing: submit, 'aria-label': label };
}

export function TextField({
  name,
  label,
  hint,
  optional,
  kind = 'words',
  ...input
}: TypedFieldProps & { kind?: keyof typeof keyboards }) {
  const field = useField<string>(name, String);
  return (
    <Field label={label} hint={hint} optional={optional} {...field.notes}>
      <Input
        {...inputPropsOf(field, label)}
        {...keyboards[kind]}
        // iOS keeps the caret above the keyboard only in a field that doesn't scroll by itself.
        {...(input.multiline && {
          onSubmitEditing: undefined,
          scrollEnabled: false,
          style: styles.multiline,
        })}
        {...input}
        value={field.value ?? ''}
        onChangeText={(text) => field.onChange(text || null)}
      />
    </Field>
  );
}

export function PasswordField({ name, label, hint, ...input }: Omit<TypedFieldProps, 'optional'>) {
  const { t } = useTranslation();
  const field = useField<string>(name, String);
  const [visible, setVisible] = useState(false);
  return (
    <Field label={label} hint={hint} {...field.notes}>
      <View style={styles.password}>
        <Input
          {...inputPropsOf(field, label)}
          {...keyboards.code}
          {...input}
          secureTextEntry={!visible}
          style={styles.passwordInput}
          value={field.value ?? ''}
          onChangeText={field.onChange}
        />
        <View style={styles.eye}>
          <IconButton
            icon={visible ? 'eye-slash' : 'eye'}
            label={t(visible ? 'common.hide' : 'common.show')}
            onPress={() => setVisible(!visible)}
          />
        </View>
      </View>
    </Field>
  );
}

export function NumberField({
  name,
  label,
  hint,
  optional,
  decimals = 2,
  ...input
}: TypedFieldProps & { decimals?: number }) {
  const field = useNumberField(name, decimals);
  return (
    <Field label={label} hint={hint} optional={optional} {...field.notes}>
      <Input
        {...inputPropsOf(field, label)}
        inputMode={decimals ? 'decimal' : 'numeric'}
        {...input}
        {...field.input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  password: { justifyContent: 'center' },
  passwordInput: { paddingRight: TOUCH_TARGET },
  eye: { position: 'absolute', right: 2 },
});
