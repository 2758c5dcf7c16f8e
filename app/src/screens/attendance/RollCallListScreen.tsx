import { useNavigation } from '@react-navigation/native';
import { attendanceApi, type RollProgress } from '@talaan/core/attendance/api';
import { isWaiting } from '@talaan/core/attendance/marks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DayPicker } from '../../components/calendar/DayPicker';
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
import { useNextStep } from '../school/useNextStep';
import { rollChip } from './looks';

const links = [
  { route: 'FollowUps', icon: 'user-clock', label: 'attendance.followUps' },
  { route: 'NoClassDayList', icon: 'calendar-times', label: 'attendance.noClassDays' },
  { route: 'MonthForm', icon: 'file-excel', label: 'printing.monthForm' },
] as const;

function SectionRolls({ date, sections }: { date: string; sections: RollProgress[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [onlyWaiting, setOnlyWaiting] = useState(false);
  const waiting = sections.filter(isWaiting);
  const shown = onlyWaiting ? waiting : sections;
  return (
    <Section title={t('attendance.rollCall')}>
      <Checkbox
        label={t('attendance.onlyUntaken')}
        detail={t('attendance.sectionsWaiting', { waiting: waiting.length, total: sections.length })}
        checked={onlyWaiting}
        onChange={setOnlyWaiting}
      />
      {shown.length > 0 && (
        <ListCard>
          {shown.map((section) => (
            <ListRow
              key={section.sectionId}
              title={format.placement(section)}
              detail={dotted(
                section.adviserName ?? t('school.noAdviser'),
                t('students.count', { count: section.expected }),
                section.noClassReason ??
                  (section.absent > 0 && t('attendance.absentTotal', { total: section.absent })),
              )}
              trailing={<Chip {...rollChip(section)} />}
              onPress={() => navigation.navigate('RollCall', { sectionId: section.sectionId, date })}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}

export function RollCallListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [date, setDate] = useState<string>();
  const read = useRead(attendanceApi.progress, { date });
  return (
    <Screen
      title={t('attendance.title')}
      headerAction={<DayPicker date={date ?? read.data?.date ?? format.today()} onChange={setDate} />}
      read={read}
      empty={{
        when: ({ sections }) => sections.length === 0,
        icon: 'calendar-check',
        title: t('attendance.noSections'),
        ...useNextStep('classes'),
      }}
      top={
        <>
          <NoYearNotice />
          <Toolbar
            actions={links.map(({ route, icon, label }) => ({
              icon,
              label: t(label),
              onPress: () => navigation.navigate(route),
            }))}
          >
            <Button
              kind="plain"
              icon="search"
              label={t('students.find')}
              onPress={() => navigation.navigate('AttendanceSearch')}
            />
          </Toolbar>
        </>
      }
    >
      {(day) => <SectionRolls {...day} />}
    </Screen>
  );
}
