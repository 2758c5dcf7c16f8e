import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/frame/Screen';

export function HealthScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('health.title')} yearPicker>
      <EmptyState icon="heartbeat" title={t('health.empty')} />
    </Screen>
  );
}
