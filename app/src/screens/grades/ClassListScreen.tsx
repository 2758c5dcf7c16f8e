import { useNavigation } from '@react-navigation/native';
import { gradesApi, type ClassProgress } from '@talaan/core/grades/api';
import { progressOf, stateOf, workingQuarter } from '@talaan/core/grades/progress';
import { quarterName } from '@talaan/core/grades/rules';
import type { GradingScheme } from '@talaan/core/school/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { Chip } from '../../components/Chip';
import { NoYearNotice } from '../../components/frame/NoYearNotice';
import { Screen } from '../../components/frame/Screen';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Toolbar } from '../../components/Toolbar';
import { dotted, useFormat } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';
import { useYear } from '../../hooks/useYear';
import { SectionCardsButton } from '../printing/ReportCardButtons';
import { quarterChip } from './quarterChip';
import { QuarterChoices } from './QuarterChoices';

function ClassesByQuarter({ classes, scheme }: { classes: ClassProgress[]; scheme: GradingScheme }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [quarter, setQuarter] = useState(() => workingQuarter(classes.flatMap(({ progress }) => progress)));
  const [onlyOpen, setOnlyOpen] = useState(false);

  const running = classes
    .filter(({ quarters }) => quarters.includes(quarter))
    .map((taught) => ({
      ...taught,
      section: format.placement(taught),
      counts: taught.progress.find((one) => one.quarter === quarter) ?? progressOf([], quarter),
    }));
  const open = running.filter(({ counts }) => stateOf(counts) !== 'locked');
  const shown = onlyOpen ? open : running;

  return (
    <>
      <Toolbar
        actions={[
          {
            icon: 'search',
            label: t('students.find'),
            onPress: () => navigation.navigate('GradeSearch'),
          },
        ]}
      >
        <QuarterChoices scheme={scheme} chosen={quarter} onPress={setQuarter} />
      </Toolbar>
      <Checkbox
        label={t('grades.onlyOpen')}
        detail={t('grades.lockedClasses', {
          locked: running.length - open.length,
          total: running.length,
          quarter: quarterName(quarter, scheme),
        })}
        checked={onlyOpen}
        onChange={setOnlyOpen}
      />
      {[...new Map(shown.map((taught) => [taught.section, taught]))].map(([section, placement]) => (
        <Section key={section} title={section} action={<SectionCardsButton placement={placement} />}>
          <ListCard>
            {shown
              .filter((taught) => taught.section === section)
              .map(({ classId, subjectName, teacherName, counts }) => (
                <ListRow
                  key={classId}
                  title={subjectName}
                  detail={dotted(teacherName ?? t('school.noTeacher'), t('grades.entered', counts))}
                  trailing={<Chip {...quarterChip(counts)} />}
                  onPress={() => navigation.navigate('ClassSheet', { classId, quarter: String(quarter) })}
                />
              ))}
          </ListCard>
        </Section>
      ))}
    </>
  );
}

export function ClassListScreen() {
  const { t } = useTranslation();
  const { yearId } = useYear();
  return (
    <Screen
      title={t('grades.title')}
      top={<NoYearNotice />}
      yearPicker
      read={useRead(gradesApi.progress, { yearId })}
      empty={{ icon: 'chalkboard-teacher', title: t('grades.noClasses'), hint: t('school.askRegistrar') }}
    >
      {(classes) => classes[0] && <ClassesByQuarter key={yearId} classes={classes} scheme={classes[0]} />}
    </Screen>
  );
}
