import { useNavigation } from '@react-navigation/native';
import { libraryApi } from '@talaan/core/library/api';

import { StudentScreen } from '../../components/editor/StudentScreen';
import { useRead } from '../../hooks/useRead';
import { useMay } from '../../hooks/useSession';
import { useYear } from '../../hooks/useYear';
import { LoanLists } from './LoanLists';

export function StudentLoansScreen({ studentId }: { studentId: string }) {
  const navigation = useNavigation();
  const mayEdit = useMay('library.write');
  const read = useRead(libraryApi.loans, { studentId, yearId: useYear().yearId });
  const edit = (id?: string) => navigation.navigate('LoanForm', { studentId, id });
  return (
    <StudentScreen studentId={studentId} yearPicker read={read}>
      {(loans) => <LoanLists loans={loans} onEdit={mayEdit ? edit : undefined} />}
    </StudentScreen>
  );
}
