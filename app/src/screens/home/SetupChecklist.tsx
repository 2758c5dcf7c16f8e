import { useNavigation } from '@react-navigation/native';
import { schoolApi, sectionsApi, subjectsApi } from '@talaan/core/school/api';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconSquare } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { allOf, useRead } from '../../hooks/useRead';
import { useMay, useMe } from '../../hooks/useSession';

/** What a new school, or a new year, still lacks. It goes away when nothing is left. */
export function SetupChecklist() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { years } = useMe();
  const mayAddStaff = useMay('accounts.write');
  const { data } = allOf({
    teachers: useRead(schoolApi.teachers, {}),
    subjects: useRead(subjectsApi.list, {}),
    sections: useRead(sectionsApi.list, { yearId: years.find(({ active }) => active)?.id }),
  });
  if (!data) return null;

  const { teachers, subjects, sections } = data;
  const hasSections = sections.length > 0;
  const steps = (
    [
      { name: 'year', icon: 'calendar-alt', route: 'YearList', done: years.length > 0 },
      { name: 'staff', icon: 'user-shield', route: 'AccountList', done: teachers.length > 0 },
      { name: 'subject', icon: 'book', route: 'SubjectList', done: subjects.length > 0 },
      { name: 'section', icon: 'users', route: 'SectionList', done: hasSections },
      {
        name: 'class',
        icon: 'chalkboard-teacher',
        route: 'SectionList',
        done: hasSections && sections.every(({ classCount }) => classCount > 0),
      },
      {
        name: 'student',
        icon: 'user-graduate',
        route: 'StudentList',
        done: sections.some(({ studentCount }) => studentCount > 0),
      },
    ] as const
  ).filter(({ name }) => name !== 'staff' || mayAddStaff);
  const next = steps.find(({ done }) => !done);
  if (!next) return null;

  const progress = t('home.stepsDone', {
    done: steps.filter(({ done }) => done).length,
    total: steps.length,
  });
  return (
    <Section title={t('home.setUp')} action={<Text variant="caption">{progress}</Text>}>
      <ListCard>
        {steps.map((step) => (
          <ListRow
            key={step.name}
            leading={
              <IconSquare
                name={step.done ? 'check' : step.icon}
                tone={step.done ? 'success' : 'accent'}
                size={32}
              />
            }
            title={t(`home.${step.name}Step`)}
            trailing={step === next && <Chip label={t('common.next')} tone="accent" />}
            onPress={() => navigation.navigate(step.route)}
          />
        ))}
      </ListCard>
      <Row>
        <Button
          kind="soft"
          icon="file-import"
          label={t('imports.importStudents')}
          onPress={() => navigation.navigate('ImportStudents')}
        />
        {mayAddStaff && (
          <Button
            kind="soft"
            icon="file-import"
            label={t('imports.importStaff')}
            onPress={() => navigation.navigate('ImportStaff')}
          />
        )}
      </Row>
    </Section>
  );
}
