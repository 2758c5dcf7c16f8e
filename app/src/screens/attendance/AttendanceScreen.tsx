import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/frame/Screen';

export function AttendanceScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('attendance.title')} yearPicker>
      <EmptyState icon="calendar-check" title={t('attendance.empty')} />
    </Screen>
  );
}
