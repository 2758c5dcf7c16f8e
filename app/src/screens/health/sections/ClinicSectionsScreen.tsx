import { useNavigation } from '@react-navigation/native';
import { healthApi } from '@talaan/core/health/api';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { NoYearNotice } from '../../../components/frame/NoYearNotice';
import { Screen } from '../../../components/frame/Screen';
import { ListRow } from '../../../components/ListRow';
import { useFormat } from '../../../hooks/useFormat';
import { useRead } from '../../../hooks/useRead';
import { useYear } from '../../../hooks/useYear';

export function ClinicSectionsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Screen
      title={t('health.bySection')}
      subtitle={t('health.bySectionCaption')}
      top={<NoYearNotice />}
      yearPicker
      read={useRead(healthApi.sections, { yearId: useYear().yearId })}
      empty={{ icon: 'users', title: t('health.noSections'), hint: t('students.noneHint') }}
    >
      {(sections) => (
        <ListCard>
          {sections.map((section) => (
            <ListRow
              key={section.id}
              title={format.placement(section)}
              detail={t('health.measured', section)}
              trailing={
                section.due > 0 && (
                  <Chip tone="warning" icon="syringe" label={t('health.dueCount', section)} />
                )
              }
              onPress={() => navigation.navigate('ClinicSection', { sectionId: section.id })}
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
