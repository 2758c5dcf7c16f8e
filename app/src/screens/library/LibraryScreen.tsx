import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/frame/Screen';

export function LibraryScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('library.title')} yearPicker>
      <EmptyState icon="book" title={t('library.empty')} />
    </Screen>
  );
}
