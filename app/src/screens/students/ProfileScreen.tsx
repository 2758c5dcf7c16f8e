import { studentsApi } from '@talaan/core/students/api';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/frame/Screen';
import { useRead } from '../../hooks/useRead';
import { useOwnPlacement } from '../../hooks/useYear';
import { ProfileSections } from './ProfileSections';

export function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('students.profile')}
      subtitle={useOwnPlacement()}
      yearPicker
      read={useRead(studentsApi.profile, {})}
    >
      {(profile) => <ProfileSections profile={profile} />}
    </Screen>
  );
}
