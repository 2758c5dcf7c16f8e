import { useNavigation } from '@react-navigation/native';
import { formatRate } from '@talaan/core/attendance/rules';
import { monthName } from '@talaan/core/common/formats';
import type { Dashboard } from '@talaan/core/dashboard/api';
import { useTranslation } from 'react-i18next';

import { Tile } from '../../components/Tile';
import { dotted, useFormat } from '../../hooks/useFormat';

export function AttendanceTile({ glance: { month, rate } }: { glance: Dashboard['attendance'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useFormat();
  const caption = dotted(month && monthName(month, language), rate === null && t('attendance.noneYet'));
  return (
    <Tile
      icon="calendar-check"
      tone="success"
      title={t('attendance.title')}
      value={formatRate(rate)}
      caption={caption || t('attendance.wholeYear')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Attendance' })}
    />
  );
}
