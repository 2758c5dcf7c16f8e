import { check } from '@talaan/core/api/errors';
import { date } from '@talaan/core/common/fields';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/useFormat';
import { DateTimeInput } from '../../../platform/DateTimeInput';
import { Field } from '../../../components/form/Field';

interface Props {
  value: string;
  /** Also gets what is not a date yet, while it is being typed. */
  onChange: (value: string) => void;
}

export function DueDateInput({ value, onChange }: Props) {
  const label = useTranslation().t('library.dueAt');
  const format = useFormat();
  const error = check(date, value, format.language).fields?.[''];
  return (
    <Field label={label} error={error}>
      <DateTimeInput
        mode="date"
        label={label}
        value={value || null}
        shown={error ? '' : format.date(value)}
        invalid={!!error}
        onChange={(typed) => onChange(typed ?? '')}
      />
    </Field>
  );
}
