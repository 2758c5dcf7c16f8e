import { useTranslation } from 'react-i18next';

import { closeDialog, useDialog } from '../stores/dialog';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

/** Shows the question that `ask` has put. */
export function DialogHost() {
  const { t } = useTranslation();
  const { open } = useDialog();
  if (!open) return null;

  const { title, message, body, confirmLabel, cancelLabel = t('common.cancel'), danger } = open;
  return (
    <Dialog
      topmost
      title={title}
      onClose={() => cancelLabel && closeDialog(false)}
      actions={
        <>
          {cancelLabel && <Button kind="plain" label={cancelLabel} onPress={() => closeDialog(false)} />}
          <Button kind={danger ? 'danger' : 'main'} label={confirmLabel} onPress={() => closeDialog(true)} />
        </>
      }
    >
      {!!message && <Text tone="neutral">{message}</Text>}
      {body}
    </Dialog>
  );
}
