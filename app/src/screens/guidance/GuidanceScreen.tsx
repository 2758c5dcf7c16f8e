import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/frame/Screen';

export function GuidanceScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('guidance.title')} yearPicker>
      <EmptyState icon="comments" title={t('guidance.empty')} />
    </Screen>
  );
}
