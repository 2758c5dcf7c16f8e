import { useNavigation } from '@react-navigation/native';
import { gradesApi, type ClassProgress } from '@talaan/core/grades/api';
import { progressOf, stateOf, workingQuarter } from '@talaan/core/grades/progress';
import { quarterName } from '@talaan/core/grades/rules';
import type { GradingScheme } from '@talaan/core/school/api';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { Chip } from '../../components/Chip';
import { NoYearNotice } from '../../components/frame/NoYearNotice';
import { Screen } from '../../components/frame/Screen';
import { InSteps } from '../../components/InSteps';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Select } from '../../components/Select';
import { Toolbar } from '../../components/Toolbar';
import { dotted, useFormat } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';
import { useYear } from '../../hooks/useYear';
import { SectionCardsButton } from '../printing/ReportCardButtons';
import { useNextStep } from '../school/useNextStep';
import { quarterChip } from './quarterChip';
import { QuarterChoices } from './QuarterChoices';

const SECTIONS_TO_SCROLL = 5;

const countsOf = ({ progress }: ClassProgress, quarter: number) =>
  progress.find((one) => one.quarter === quarter) ?? progressOf([], quarter);

/** A school has hundreds, and a save changes one. */
const ClassRow = memo(function ClassRow({ taught, quarter }: { taught: ClassProgress; quarter: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { classId, subjectName, teacherName } = taught;
  const counts = countsOf(taught, quarter);
  return (
    <ListRow
      title={subjectName}
      detail={dotted(teacherName ?? t('school.noTeacher'), t('grades.entered', counts))}
      trailing={<Chip {...quarterChip(counts)} />}
      onPress={() => navigation.navigate('ClassSheet', { classId, quarter: String(quarter) })}
    />
  );
});

function ClassesByQuarter({ classes, scheme }: { classes: ClassProgress[]; scheme: GradingScheme }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [quarter, setQuarter] = useState(() => workingQuarter(classes.flatMap(({ progress }) => progress)));
  const [onlyOpen, setOnlyOpen] = useState(false);
  const [onlySection, setOnlySection] = useState('');

  const sections = [...new Set(classes.map(format.placement))].map((name) => ({ value: name, label: name }));
  const running = classes.filter(
    (taught) =>
      taught.quarters.includes(quarter) && (!onlySection || format.placement(taught) === onlySection),
  );
  const open = running.filter((taught) => stateOf(countsOf(taught, quarter)) !== 'locked');
  const bySection = new Map<string, ClassProgress[]>();
  for (const taught of onlyOpen ? open : running) {
    const section = format.placement(taught);
    bySection.set(section, [...(bySection.get(section) ?? []), taught]);
  }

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
        {sections.length > SECTIONS_TO_SCROLL && (
          <Select
            pill="accent"
            label={t('school.section')}
            options={[{ value: '', label: t('students.allSections') }, ...sections]}
            value={onlySection}
            onChange={setOnlySection}
          />
        )}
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
      <InSteps key={quarter} step={2}>
        {[...bySection].map(([section, ofSection]) => (
          <Section key={section} title={section} action={<SectionCardsButton placement={ofSection[0]!} />}>
            <ListCard>
              {ofSection.map((taught) => (
                <ClassRow key={taught.classId} taught={taught} quarter={quarter} />
              ))}
            </ListCard>
          </Section>
        ))}
      </InSteps>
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
      empty={{ icon: 'chalkboard-teacher', title: t('grades.noClasses'), ...useNextStep('classes') }}
    >
      {(classes) => classes[0] && <ClassesByQuarter key={yearId} classes={classes} scheme={classes[0]} />}
    </Screen>
  );
}
