import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FindStudentScreen } from '../../components/editor/FindStudentScreen';
import { useMay } from '../../hooks/useSession';
import { useImportActions } from '../imports/useImportActions';
import { useRosterActions } from '../printing/useRosterActions';

export function StudentListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayWrite = useMay('students.write');
  const importActions = useImportActions('students');
  const rosterActions = useRosterActions();
  return (
    <FindStudentScreen
      title={t('students.title')}
      onOpen={(studentId) => navigation.navigate('StudentProfile', { studentId })}
      mainAction={
        mayWrite && {
          icon: 'plus',
          label: t('students.add'),
          onPress: () => navigation.navigate('StudentEditor', {}),
        }
      }
      actions={(sectionId) => [...(mayWrite ? importActions : []), ...rosterActions(sectionId)]}
    />
  );
}
