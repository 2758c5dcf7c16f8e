import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FindStudentScreen } from '../../components/editor/FindStudentScreen';
import { useMay } from '../../hooks/useSession';
import { RosterButton } from '../printing/RosterButton';

export function StudentListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FindStudentScreen
      title={t('students.title')}
      onOpen={(studentId) => navigation.navigate('StudentProfile', { studentId })}
      SectionAction={RosterButton}
      actions={
        useMay('students.write') && (
          <Button
            icon="plus"
            label={t('students.add')}
            onPress={() => navigation.navigate('StudentEditor', {})}
          />
        )
      }
    />
  );
}
