import { useNavigation, useRoute } from '@react-navigation/native';
import { studentsApi } from '@talaan/core/students/api';
import { listName } from '@talaan/core/students/names';
import { useTranslation } from 'react-i18next';

import { useRead } from '../../hooks/useRead';
import { useYear } from '../../hooks/useYear';
import { useModules } from '../../navigation/modules';
import { replaceWith } from '../../navigation/routes';
import { Choices } from '../Choices';
import { Screen, type ScreenProps } from '../frame/Screen';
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

  return (
    <Screen
      {...screen}
      title={student ? listName(student) : t('students.student')}
      subtitle={student && detailOf(student)}
      top={
        <>
          {pages.length > 1 && (
            <Choices
              label={t('students.records')}
              options={pages}
              chosen={pages.find(({ value }) => value === here)?.value ?? null}
              onPress={(route) => navigation.dispatch(replaceWith(route, { studentId }))}
            />
          )}
          {top}
        </>
      }
    />
  );
}
