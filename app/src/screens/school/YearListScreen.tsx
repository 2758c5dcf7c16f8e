import { useNavigation } from '@react-navigation/native';
import { yearsApi } from '@talaan/core/school/api';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { RecordListScreen } from '../../components/editor/RecordListScreen';
import { useFormat } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';

export function YearListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <RecordListScreen
      title={t('school.years')}
      read={useRead(yearsApi.list, {})}
      empty={{ icon: 'calendar-alt', title: t('school.noYears'), hint: t('school.noYearsHint') }}
      addLabel={t('school.addYear')}
      onEdit={(id) => navigation.navigate('YearForm', { id })}
      rowOf={({ label, startsOn, endsOn, active }) => ({
        title: label,
        detail: `${format.date(startsOn)} – ${format.date(endsOn)}`,
        trailing: active && <Chip label={t('school.active')} tone="success" />,
      })}
    />
  );
}
