import { schoolApi } from '@talaan/core/school/api';
import { useTranslation } from 'react-i18next';

import { useRead } from '../../hooks/useRead';

export function useTeacherOptions() {
  const { t } = useTranslation();
  const teachers = useRead(schoolApi.teachers, {}).data ?? [];
  return teachers.map(({ id, name, active }) => ({
    value: id,
    label: active ? name : `${name} (${t('accounts.state_deactivated')})`,
  }));
}
