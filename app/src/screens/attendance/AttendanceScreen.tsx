import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/frame/Screen';
import { useOwnPlacement, useYear } from '../../hooks/useYear';
import { AttendanceYear } from './calendar/AttendanceYear';
import { useAttendanceYear } from './calendar/useAttendanceYear';

export function AttendanceScreen() {
  const { t } = useTranslation();
  const { yearId } = useYear();
  return (
    <Screen title={t('attendance.title')} subtitle={useOwnPlacement()} {...useAttendanceYear()}>
      {(packed) => <AttendanceYear key={yearId} packed={packed} />}
    </Screen>
  );
}
