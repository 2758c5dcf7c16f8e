import { useNavigation } from '@react-navigation/native';
import { sectionsApi } from '@talaan/core/school/api';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { RecordListScreen } from '../../components/editor/RecordListScreen';
import { dotted, useFormat } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';
import { useYear } from '../../hooks/useYear';

export function SectionListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { yearId } = useYear();
  return (
    <RecordListScreen
      title={t('school.sections')}
      yearPicker
      read={useRead(sectionsApi.list, { yearId })}
      empty={
        yearId
          ? { icon: 'users', title: t('school.noSections') }
          : { icon: 'calendar-alt', title: t('school.noYears'), hint: t('school.noYearsHint') }
      }
      addLabel={t(yearId ? 'school.addSection' : 'school.addYear')}
      onEdit={(id) =>
        yearId ? navigation.navigate('SectionForm', { yearId, id }) : navigation.navigate('YearForm', {})
      }
      rowOf={({ gradeLevel, name, adviserName, studentCount, classCount }) => ({
        title: format.placement({ gradeLevel, sectionName: name }),
        detail: dotted(adviserName ?? t('school.noAdviser'), t('students.count', { count: studentCount })),
        trailing: (
          <Chip
            label={t('school.subjectCount', { count: classCount })}
            tone={classCount ? 'neutral' : 'warning'}
          />
        ),
      })}
    />
  );
}
