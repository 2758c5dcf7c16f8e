import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Text } from '../Text';
import { FormProblem } from './FormScreen';
import { FormContext, useSavingForm } from './useSavingForm';

export interface FormDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onClose: () => void;
}

interface Props<Schema extends z.ZodType> extends FormDialogProps {
  schema: Schema;
  save: (checked: z.output<Schema>) => Promise<unknown>;
  children: ReactNode;
}

/** Asks for a field or two, and closes once they are saved. */
export function FormDialog<Schema extends z.ZodType>(props: Props<Schema>) {
  const { title, message, confirmLabel, schema, save, onClose, children } = props;
  const { t } = useTranslation();
  const form = useSavingForm({ schema, values: {}, save: (checked) => save(checked).then(onClose) });
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button kind="plain" label={t('common.cancel')} onPress={onClose} />
          <Button label={confirmLabel} busy={form.saving} onPress={form.submit} />
        </>
      }
    >
      <Text tone="neutral">{message}</Text>
      <FormContext value={form}>{children}</FormContext>
      <FormProblem form={form} />
    </Dialog>
  );
}
