import { authApi } from '@talaan/core/accounts/api';
import { schoolApi } from '@talaan/core/school/api';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { TimeField } from '../../components/form/pickedFields';
import { TextField } from '../../components/form/typedFields';
import { useScreenForm } from '../../components/form/useScreenForm';
import { mapRead, useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';

export function SchoolSettingsScreen() {
  const { t } = useTranslation();
  const write = useWrite();
  const school = mapRead(useRead(authApi.me, {}), (me) => me.school);
  const form = useScreenForm({
    schema: schoolApi.update.input,
    values: school.data,
    save: (settings) => write(schoolApi.update, settings),
  });
  return (
    <FormScreen form={form} title={t('school.settings')} subtitle={school.data?.code} read={school}>
      <Card>
        <TextField name="name" label={t('common.name')} />
        <TimeField name="startTime" label={t('school.startTime')} hint={t('school.startTimeHint')} />
        <TextField name="timeZone" kind="code" label={t('school.timeZone')} />
      </Card>
    </FormScreen>
  );
}
