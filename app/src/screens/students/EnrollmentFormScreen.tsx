import { useNavigation } from '@react-navigation/native';
import {
  enrollmentsApi,
  enrollmentStatuses,
  hasLeft,
  studentsApi,
  type Enrollment,
} from '@talaan/core/students/api';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { useSectionOptions } from '../../components/editor/FindStudentScreen';
import { RecordScreen } from '../../components/editor/RecordScreen';
import { Field, useField, useFieldValue } from '../../components/form/Field';
import { ChoiceField, DateField, SelectField } from '../../components/form/pickedFields';
import { NoYearNotice } from '../../components/frame/NoYearNotice';
import { IconSquare } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Select } from '../../components/Select';
import { mapRead, useRead } from '../../hooks/useRead';
import { useMe } from '../../hooks/useSession';
import { useYear } from '../../hooks/useYear';

function EnrollmentFields({ stored }: { stored: Enrollment | undefined }) {
  const { t } = useTranslation();
  const { years } = useMe();
  const shownYear = useYear();
  const year = useField<string>('yearId', String);
  const section = useField<string>('sectionId', String);
  const status = useFieldValue<Enrollment['status']>('status');
  const yearId = year.value ?? shownYear.yearId;
  const sections = useSectionOptions(yearId).data;
  const isMoving = !!stored && stored.sectionId !== section.value;

  function changeYear(id: string) {
    year.onChange(id);
    section.onChange(null);
  }

  return (
    <>
      <NoYearNotice />
      <Field label={t('common.schoolYear')}>
        <Select
          label={t('common.schoolYear')}
          options={years.map(({ id, label }) => ({ value: id, label }))}
          value={yearId ?? ''}
          onChange={changeYear}
          disabled={!!stored}
        />
      </Field>
      <SelectField
        name="sectionId"
        label={t('school.section')}
        hint={sections?.length === 0 ? t('school.noSections') : undefined}
        options={sections ?? []}
      />
      {isMoving && (
        <DateField name="movesOn" optional label={t('students.movedOn')} hint={t('students.movedOnHint')} />
      )}
      {!isMoving && !!stored?.movedOn && <DateField name="movedOn" label={t('students.movedOn')} />}
      <ChoiceField
        name="status"
        label={t('common.status')}
        options={enrollmentStatuses.map((value) => ({ value, label: t(`students.status_${value}`) }))}
      />
      <DateField
        name="enteredOn"
        optional
        label={t('students.enteredOn')}
        hint={t('students.enteredOnHint')}
      />
      {hasLeft(status) && <DateField name="leftOn" label={t('students.leftOn')} />}
    </>
  );
}

export function EnrollmentFormScreen({ studentId, id }: { studentId: string; id?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enrollments = mapRead(useRead(studentsApi.profile, { studentId }), (profile) => profile.enrollments);

  const classesLink = id && (
    <ListCard>
      <ListRow
        leading={<IconSquare name="chalkboard-teacher" />}
        title={t('students.classes')}
        detail={t('students.classesCaption')}
        onPress={() => navigation.navigate('StudentClasses', { enrollmentId: id })}
      />
    </ListCard>
  );
  return (
    <RecordScreen
      api={enrollmentsApi}
      title={t('students.enrollment')}
      id={id}
      records={enrollments}
      blank={{ studentId, status: 'enrolled' }}
      below={classesLink}
    >
      <EnrollmentFields stored={enrollments.data?.find((one) => one.id === id)} />
    </RecordScreen>
  );
}
