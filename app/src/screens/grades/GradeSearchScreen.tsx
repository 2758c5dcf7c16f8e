import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FindStudentScreen } from '../../components/editor/FindStudentScreen';

export function GradeSearchScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FindStudentScreen
      title={t('grades.title')}
      subtitle={t('students.find')}
      onOpen={(studentId) => navigation.navigate('StudentGrades', { studentId })}
    />
  );
}
