import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NO_VALUE } from '../../components/Facts';
import { Tile } from '../../components/Tile';

export function AttendanceTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile
      icon="calendar-check"
      tone="success"
      title={t('attendance.title')}
      value={NO_VALUE}
      caption={t('attendance.noneYet')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Attendance' })}
    />
  );
}
