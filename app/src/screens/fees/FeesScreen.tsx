import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/frame/Screen';

export function FeesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('fees.title')} yearPicker>
      <EmptyState icon="wallet" title={t('fees.empty')} />
    </Screen>
  );
}
