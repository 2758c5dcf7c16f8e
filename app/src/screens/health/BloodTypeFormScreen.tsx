import { bloodTypes, healthProfilesApi } from '@talaan/core/health/api';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '../../components/editor/RecordScreen';
import { ChoiceField } from '../../components/form/pickedFields';
import { mapRead } from '../../hooks/useRead';
import type { HealthRoutes } from './area';
import { useHealthRecord } from './useHealthRecord';
import { bloodTypeName } from './words';

export function BloodTypeFormScreen({ studentId, id }: HealthRoutes['BloodTypeForm']) {
  const { t } = useTranslation();
  return (
    <RecordScreen
      api={healthProfilesApi}
      title={t('health.bloodType')}
      id={id}
      records={mapRead(useHealthRecord(studentId, !!id), ({ profile }) => (profile ? [profile] : []))}
      blank={{ studentId }}
    >
      <ChoiceField
        name="bloodType"
        label={t('health.bloodType')}
        options={bloodTypes.map((value) => ({ value, label: bloodTypeName(value) }))}
      />
    </RecordScreen>
  );
}
