import { reason } from '@talaan/core/common/fields';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Text } from '../Text';
import { FormProblem } from './FormScreen';
import { TextField } from './typedFields';
import { FormContext, useSavingForm } from './useSavingForm';

const schema = z.object({ reason });

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Confirms an action whose reason goes into the audit log. */
export function ReasonDialog({ title, message, confirmLabel, onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  const form = useSavingForm({ schema, values: {}, save: (given) => onConfirm(given.reason).then(onClose) });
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
      <FormContext value={form}>
        <TextField
          name="reason"
          kind="sentences"
          label={t('common.reason')}
          hint={t('common.reasonHint')}
          autoFocus
        />
      </FormContext>
      <FormProblem form={form} />
    </Dialog>
  );
}
