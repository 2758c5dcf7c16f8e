import { reason } from '@talaan/core/common/fields';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { FormDialog, type FormDialogProps } from './FormDialog';
import { TextField } from './typedFields';

const schema = z.object({ reason });

interface Props extends FormDialogProps {
  onConfirm: (reason: string) => Promise<unknown>;
}

/** Confirms an action whose reason goes into the audit log. */
export function ReasonDialog({ onConfirm, ...dialog }: Props) {
  const { t } = useTranslation();
  return (
    <FormDialog {...dialog} schema={schema} save={(given) => onConfirm(given.reason)}>
      <TextField
        name="reason"
        kind="sentences"
        label={t('common.reason')}
        hint={t('common.reasonHint')}
        autoFocus
      />
    </FormDialog>
  );
}
