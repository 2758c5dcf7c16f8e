import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FindStudentScreen } from '../../components/editor/FindStudentScreen';

export function ClinicScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FindStudentScreen
      title={t('health.title')}
      subtitle={t('health.caption')}
      onOpen={(studentId) => navigation.navigate('StudentHealth', { studentId })}
      mainAction={{
        icon: 'users',
        label: t('health.bySection'),
        onPress: () => navigation.navigate('ClinicSections'),
      }}
    />
  );
}
