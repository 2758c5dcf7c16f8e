import { subjectsApi } from '@talaan/core/school/api';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '../../components/editor/RecordScreen';
import { NumberField, TextField } from '../../components/form/typedFields';
import { useRead } from '../../hooks/useRead';

export function SubjectFormScreen({ id }: { id?: string }) {
  const { t } = useTranslation();
  const subjects = useRead(subjectsApi.list, {});
  return (
    <RecordScreen
      api={subjectsApi}
      title={t('school.subject')}
      id={id}
      records={subjects}
      blank={{ units: 100 }}
    >
      <TextField name="name" label={t('common.name')} />
      <TextField name="code" kind="code" autoCapitalize="characters" label={t('school.code')} />
      <NumberField name="units" label={t('school.units')} hint={t('school.unitsHint')} />
    </RecordScreen>
  );
}
