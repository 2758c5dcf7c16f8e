import { useTranslation } from 'react-i18next';

import { ask } from '../../stores/dialog';
import { showToast } from '../../stores/toast';
import { Button } from '../Button';

export function DeleteButton({ onDelete }: { onDelete: () => Promise<unknown> }) {
  const { t } = useTranslation();

  async function confirm() {
    const question = { title: t('common.deleteTitle'), message: t('common.deleteMessage') };
    if (!(await ask({ ...question, confirmLabel: t('common.delete'), danger: true }))) return;
    await onDelete();
    showToast(t('common.deleted'));
  }
  return <Button kind="danger" label={t('common.delete')} onPress={confirm} />;
}
