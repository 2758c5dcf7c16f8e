import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Action } from '../../components/Button';

/** Opens a list's import and its sign-in slips. */
export function useImportActions(group: 'students' | 'staff'): Action[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return [
    {
      icon: 'file-import',
      label: t('imports.import'),
      onPress: () => navigation.navigate(group === 'staff' ? 'ImportStaff' : 'ImportStudents'),
    },
    {
      icon: 'id-card',
      label: t('imports.slips'),
      onPress: () => navigation.navigate('SignInSlips', { group }),
    },
  ];
}
