import { guardiansApi, studentsApi } from '@talaan/core/students/api';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '../../components/editor/RecordScreen';
import { CheckField } from '../../components/form/pickedFields';
import { TextField } from '../../components/form/typedFields';
import { mapRead, useRead } from '../../hooks/useRead';

export function GuardianFormScreen({ studentId, id }: { studentId: string; id?: string }) {
  const { t } = useTranslation();
  const guardians = mapRead(useRead(studentsApi.profile, { studentId }), (profile) => profile.guardians);
  return (
    <RecordScreen
      api={guardiansApi}
      title={t('students.guardian')}
      id={id}
      records={guardians}
      blank={{ studentId, isPrimary: guardians.data?.length === 0 }}
      blankNeedsRecords
    >
      <TextField name="name" label={t('common.name')} />
      <TextField name="relation" label={t('students.relation')} hint={t('students.relationHint')} />
      <TextField name="phone" kind="phone" optional label={t('students.phone')} />
      <TextField name="email" kind="email" optional label={t('students.email')} />
      <CheckField name="isPrimary" label={t('students.primary')} hint={t('students.primaryHint')} />
    </RecordScreen>
  );
}
