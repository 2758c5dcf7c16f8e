import { useNavigation } from '@react-navigation/native';
import { healthApi } from '@talaan/core/health/api';
import { countedCategory } from '@talaan/core/health/rules';
import { listName } from '@talaan/core/students/names';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Screen } from '../../../components/frame/Screen';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { useFormat } from '../../../hooks/useFormat';
import { useRead } from '../../../hooks/useRead';
import { categoryChip, formatBmi } from '../words';
import { CategoryTable } from './CategoryTable';
import { DueList } from './DueList';
import { RoundList } from './RoundList';

export function ClinicSectionScreen({ sectionId }: { sectionId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const read = useRead(healthApi.section, { sectionId });
  return (
    <Screen
      title={read.data ? format.placement(read.data) : t('school.section')}
      subtitle={read.data && t('students.count', { count: read.data.students.length })}
      read={read}
    >
      {({ students }) => (
        <>
          <Row>
            <Button
              grow
              icon="weight"
              label={t('health.measure')}
              onPress={() => navigation.navigate('MeasureSheet', { sectionId })}
            />
            <Button
              grow
              kind="soft"
              icon="syringe"
              label={t('health.vaccinate')}
              onPress={() => navigation.navigate('VaccineSheet', { sectionId })}
            />
          </Row>
          <CategoryTable students={students} />
          <DueList sectionId={sectionId} students={students} />
          <RoundList sectionId={sectionId} students={students} />
          <Section title={t('students.title')}>
            <ListCard>
              {students.map((student) => (
                <ListRow
                  key={student.studentId}
                  title={listName(student)}
                  detail={student.bmi && `${t('health.bmi')} ${formatBmi(student.bmi.value)}`}
                  trailing={<Chip {...categoryChip(countedCategory(student))} />}
                  onPress={() => navigation.navigate('StudentHealth', { studentId: student.studentId })}
                />
              ))}
            </ListCard>
          </Section>
        </>
      )}
    </Screen>
  );
}
