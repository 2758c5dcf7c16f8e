import { useNavigation } from '@react-navigation/native';
import { noClassDaysApi } from '@talaan/core/attendance/api';
import { useTranslation } from 'react-i18next';

import { RecordListScreen } from '../../components/editor/RecordListScreen';
import { dotted, useFormat } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';
import { useMay } from '../../hooks/useSession';
import { useYear } from '../../hooks/useYear';

export function NoClassDayListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <RecordListScreen
      title={t('attendance.noClassDays')}
      yearPicker
      read={useRead(noClassDaysApi.list, { yearId: useYear().yearId })}
      empty={{
        icon: 'calendar-times',
        title: t('attendance.noNoClassDays'),
        hint: t('attendance.noClassDaysHint'),
      }}
      addLabel={t('attendance.addNoClassDay')}
      onEdit={useMay('school.write') ? (id) => navigation.navigate('NoClassDayForm', { id }) : undefined}
      rowOf={({ reason, date, lastDate, gradeLevels }) => ({
        title: reason,
        detail: dotted(
          lastDate ? `${format.day(date)} – ${format.date(lastDate)}` : format.date(date),
          gradeLevels.map(format.level).join(', ') || t('attendance.wholeSchool'),
        ),
      })}
    />
  );
}
