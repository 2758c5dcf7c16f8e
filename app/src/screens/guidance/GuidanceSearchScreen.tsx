import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FindStudentScreen } from '../../components/editor/FindStudentScreen';

export function GuidanceSearchScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FindStudentScreen
      title={t('guidance.title')}
      subtitle={t('guidance.caption')}
      onOpen={(studentId) => navigation.navigate('StudentGuidance', { studentId })}
    />
  );
}
