import { NO_VALUE } from '@talaan/core/common/formats';
import { use, useEffect, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Text } from '../Text';
import { Words } from '../Words';
import { FormContext } from './useSavingForm';

export interface FieldProps {
  name: string;
  label: string;
  hint?: string;
  optional?: boolean;
}

export function useOwnForm() {
  const form = use(FormContext);
  if (!form) throw new Error('A field is used outside a form');
  return form;
}

/** Another field's present value, for a field that depends on it. */
export function useFieldValue<Value>(name: string): Value {
  return useWatch({ name, control: useOwnForm().fields.control });
}

/** Ties an input to its form. `describe` puts a value into words. */
export function useField<Value>(name: string, describe: (value: Value) => string) {
  const { fields, shown, readOnly, theirs, submit } = useOwnForm();
  const { field, fieldState } = useController({ name, control: fields.control });

  useEffect(() => {
    shown.add(name);
    return () => void shown.delete(name);
  }, [shown, name]);

  const theirValue = theirs[name] as Value | null;
  return {
    value: (field.value ?? null) as Value | null,
    onChange: field.onChange as (value: Value | null) => void,
    attach: field.ref,
    invalid: fieldState.invalid,
    readOnly,
    submit,
    notes: {
      error: fieldState.error?.message,
      theirs: name in theirs ? (theirValue === null ? NO_VALUE : describe(theirValue)) : undefined,
    },
  };
}

interface Props extends Partial<Omit<FieldProps, 'name'>> {
  error?: string;
  theirs?: string;
  children: ReactNode;
}

/** The label above an input, and its hint or error below. */
export function Field({ label, hint, optional, error, theirs, children }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      {!!label && <Text variant="label">{optional ? t('common.optional', { label }) : label}</Text>}
      {children}
      {error ? (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : (
        !!hint && <Text variant="caption">{hint}</Text>
      )}
      {theirs !== undefined && (
        <Text variant="caption" tone="warning">
          {t('common.theirValue', { value: theirs })}
        </Text>
      )}
    </View>
  );
}

/** Two fields side by side, where there is room. */
export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  return (
    <View style={styles.pair}>
      <Words room={220}>{first}</Words>
      <Words room={220}>{second}</Words>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
