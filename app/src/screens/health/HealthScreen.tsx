import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/frame/Screen';
import { HealthSections } from './HealthSections';
import { useHealthRecord } from './useHealthRecord';

export function HealthScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('health.title')}
      subtitle={t('health.private')}
      yearPicker
      read={useHealthRecord()}
      empty={{
        when: ({ profile, visits, immunizations }) => !profile && visits.length + immunizations.length === 0,
        icon: 'heartbeat',
        title: t('health.empty'),
        hint: t('health.emptyHint'),
      }}
    >
      {(record) => <HealthSections record={record} />}
    </Screen>
  );
}
