import { useNavigation, useRoute } from '@react-navigation/native';
import { studentsApi } from '@talaan/core/students/api';
import { listName } from '@talaan/core/students/names';
import { useTranslation } from 'react-i18next';

import { useRead } from '../../hooks/useRead';
import { useYear } from '../../hooks/useYear';
import { useModules } from '../../navigation/modules';
import { replaceWith } from '../../navigation/routes';
import { useIsWide } from '../../theme/useTheme';
import { Choices } from '../Choices';
import { Screen, type ScreenProps } from '../frame/Screen';
import { Row } from '../Row';
import { Select } from '../Select';
import { useStudentDetail } from './StudentSearch';

export function useStudentIdentity(studentId: string | undefined) {
  return useRead(
    studentsApi.identity,
    { id: studentId ?? '', yearId: useYear().yearId },
    { enabled: !!studentId },
  ).data;
}

/** The editor's second step: one student's records in one area, with a way to their other areas. */
export function StudentScreen<Data>({
  studentId,
  top,
  ...screen
}: { studentId: string } & Omit<ScreenProps<Data>, 'title'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name: here } = useRoute();
  const student = useStudentIdentity(studentId);
  const detailOf = useStudentDetail();
  const pages = useModules().flatMap(({ studentPage }) =>
    studentPage ? { value: studentPage.route, label: t(studentPage.title) } : [],
  );

  const label = t('students.records');
  const chosen = pages.find(({ value }) => value === here)?.value;
  const open = (route: NonNullable<typeof chosen>) => navigation.dispatch(replaceWith(route, { studentId }));
  const fitOneLine = useIsWide() || pages.length <= 3;

  return (
    <Screen
      {...screen}
      title={student ? listName(student) : t('students.student')}
      subtitle={student && detailOf(student)}
      top={
        <>
          {chosen &&
            pages.length > 1 &&
            (fitOneLine ? (
              <Choices label={label} options={pages} chosen={chosen} onPress={open} />
            ) : (
              <Row>
                <Select pill="accent" label={label} options={pages} value={chosen} onChange={open} />
              </Row>
            ))}
          {top}
        </>
      }
    />
  );
}
