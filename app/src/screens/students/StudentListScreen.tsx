import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FindStudentScreen } from '../../components/editor/FindStudentScreen';
import { Row } from '../../components/Row';
import { useMay } from '../../hooks/useSession';
import { ImportButtons } from '../imports/ImportButtons';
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
          <Row>
            <ImportButtons group="students" />
            <Button
              icon="plus"
              label={t('students.add')}
              onPress={() => navigation.navigate('StudentEditor', {})}
            />
          </Row>
        )
      }
    />
  );
}
