import { StackActions, useNavigation } from '@react-navigation/native';
import { sexes, studentsApi } from '@talaan/core/students/api';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { useSectionOptions } from '../../components/editor/FindStudentScreen';
import { RecordScreen } from '../../components/editor/RecordScreen';
import { FieldPair, useFieldValue } from '../../components/form/Field';
import { CheckField, ChoiceField, DateField, SelectField } from '../../components/form/pickedFields';
import { TextField } from '../../components/form/typedFields';
import { Section } from '../../components/Section';
import { dotted } from '../../hooks/useFormat';
import { mapRead, useRead } from '../../hooks/useRead';
import { useMe } from '../../hooks/useSession';
import { useYear } from '../../hooks/useYear';
import { showIssuedLogin } from '../accounts/showIssuedLogin';

function FirstEnrollment() {
  const { t } = useTranslation();
  const { year, yearId } = useYear();
  const sections = useSectionOptions(yearId).data ?? [];
  const sectionId = useFieldValue('sectionId');
  // A first save whose reply was lost made the student, and saving again changes only their details.
  if (useFieldValue('version')) return <Banner tone="warning" message={t('students.enrolledEarlier')} />;
  return (
    <Section title={dotted(t('students.enrollment'), year?.label)}>
      <Card>
        <SelectField
          name="sectionId"
          label={t('school.section')}
          none={t('students.notEnrolled')}
          options={sections}
        />
        {!!sectionId && (
          <DateField
            name="enteredOn"
            optional
            label={t('students.enteredOn')}
            hint={t('students.enteredOnHint')}
          />
        )}
        <CheckField
          name="issueAccount"
          label={t('students.issueAccount')}
          hint={t('students.issueAccountHint')}
        />
      </Card>
    </Section>
  );
}

export function StudentEditorScreen({ id }: { id?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { school } = useMe();
  const profile = useRead(studentsApi.profile, { studentId: id }, { enabled: !!id });

  return (
    <RecordScreen
      api={studentsApi}
      title={t('students.student')}
      id={id}
      records={mapRead(profile, (student) => [student])}
      blank={{ issueAccount: true }}
      onCreated={({ issued }, { issueAccount }) =>
        issueAccount ? showIssuedLogin(school.code, issued) : undefined
      }
      onDeleted={() => navigation.dispatch(StackActions.pop(2))}
      below={!id && <FirstEnrollment />}
    >
      <FieldPair>
        <TextField
          name="studentNo"
          kind="code"
          label={t('students.studentNo')}
          hint={t('students.studentNoHint')}
        />
        <TextField name="lrn" kind="digits" optional label={t('students.lrn')} hint={t('students.lrnHint')} />
      </FieldPair>
      <FieldPair>
        <TextField name="lastName" label={t('students.lastName')} />
        <TextField name="firstName" label={t('students.firstName')} />
      </FieldPair>
      <FieldPair>
        <TextField name="middleName" optional label={t('students.middleName')} />
        <TextField name="suffix" optional label={t('students.suffix')} />
      </FieldPair>
      <FieldPair>
        <DateField name="birthDate" optional label={t('students.birthDate')} />
        <ChoiceField
          name="sex"
          optional
          label={t('students.sex')}
          options={sexes.map((value) => ({ value, label: t(`students.${value}`) }))}
        />
      </FieldPair>
      <TextField name="address" optional label={t('students.address')} />
      <FieldPair>
        <TextField name="phone" kind="phone" optional label={t('students.phone')} />
        <TextField
          name="email"
          kind="email"
          optional
          label={t('students.email')}
          hint={t('accounts.emailHint')}
        />
      </FieldPair>
    </RecordScreen>
  );
}
