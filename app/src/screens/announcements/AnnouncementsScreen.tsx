import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/frame/Screen';

export function AnnouncementsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('announcements.title')} yearPicker>
      <EmptyState icon="bullhorn" title={t('announcements.empty')} />
    </Screen>
  );
}
