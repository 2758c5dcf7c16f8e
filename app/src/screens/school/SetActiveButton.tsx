import { yearsApi, type SchoolYear } from '@talaan/core/school/api';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useWrite } from '../../hooks/useWrite';
import { ask } from '../../stores/dialog';
import { showToast } from '../../stores/toast';

export function SetActiveButton({
  year,
  onDone,
}: {
  year: Pick<SchoolYear, 'id' | 'label'>;
  onDone?: () => void;
}) {
  const { t } = useTranslation();
  const write = useWrite();

  async function activate() {
    const question = {
      title: t('school.activateQuestion', { label: year.label }),
      message: t('school.activateWarning'),
    };
    if (!(await ask({ ...question, confirmLabel: t('school.setActive') }))) return;
    await write(yearsApi.activate, { id: year.id });
    showToast(t('common.saved'));
    onDone?.();
  }

  return <Button kind="soft" icon="check" label={t('school.setActive')} onPress={activate} />;
}
