import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FindStudentScreen } from '../../components/editor/FindStudentScreen';

export function BorrowerSearchScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FindStudentScreen
      title={t('library.title')}
      subtitle={t('library.caption')}
      onOpen={(studentId) => navigation.navigate('StudentLoans', { studentId })}
      mainAction={{
        icon: 'clock',
        label: t('library.overdueBooks'),
        onPress: () => navigation.navigate('OverdueBooks'),
      }}
    />
  );
}
