import { formatTime } from '@talaan/core/common/formats';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { DateTimeInput } from '../../platform/DateTimeInput';
import { Checkbox } from '../Checkbox';
import { Choices, toggled, type Option } from '../Choices';
import { Select } from '../Select';
import { Field, useField, type FieldProps } from './Field';

function labelsOf<Value>(options: readonly Option<Value>[]) {
  return (chosen: Value | Value[]) =>
    options
      .filter(({ value }) => (Array.isArray(chosen) ? chosen.includes(value) : chosen === value))
      .map(({ label }) => label)
      .join(', ');
}

/** One of many. `none` names the empty choice. */
export function SelectField({
  name,
  options,
  none,
  ...frame
}: FieldProps & { options: Option<string>[]; none?: string }) {
  const { t } = useTranslation();
  const field = useField<string>(name, labelsOf(options));
  return (
    <Field {...frame} {...field.notes}>
      <Select
        label={frame.label}
        options={[{ value: '', label: none ?? t('common.choose') }, ...options]}
        value={field.value ?? ''}
        onChange={(value) => field.onChange(value || null)}
        invalid={field.invalid}
        disabled={field.readOnly}
      />
    </Field>
  );
}

/** One of a few, or with `several`, any of them. */
export function ChoiceField<Value>({
  name,
  options,
  several,
  ...frame
}: FieldProps & { options: Option<Value>[]; several?: boolean }) {
  const field = useField(name, labelsOf(options));
  const chosen = several ? (field.value ?? []) : field.value;

  function press(value: Value) {
    if (Array.isArray(chosen)) field.onChange(toggled(chosen, value));
    else field.onChange(frame.optional && chosen === value ? null : value);
  }
  return (
    <Field {...frame} {...field.notes}>
      <Choices
        label={frame.label}
        options={options}
        chosen={chosen}
        onPress={press}
        disabled={field.readOnly}
      />
    </Field>
  );
}

export function CheckField({ name, label, hint }: FieldProps) {
  const { t } = useTranslation();
  const field = useField<boolean>(name, (checked) => t(checked ? 'common.yes' : 'common.no'));
  return (
    <Field {...field.notes}>
      <Checkbox
        label={label}
        detail={hint}
        checked={!!field.value}
        onChange={field.onChange}
        disabled={field.readOnly}
      />
    </Field>
  );
}

export function DateField({ name, mode = 'date', ...frame }: FieldProps & { mode?: 'date' | 'time' }) {
  const format = useFormat();
  const describe = mode === 'date' ? format.date : formatTime;
  const { notes, attach, submit, ...input } = useField(name, describe);
  return (
    <Field {...frame} {...notes}>
      <DateTimeInput
        {...input}
        mode={mode}
        label={frame.label}
        shown={input.value ? describe(input.value) : ''}
        inputRef={attach}
        onSubmit={submit}
      />
    </Field>
  );
}

export const TimeField = (props: FieldProps) => <DateField {...props} mode="time" />;
