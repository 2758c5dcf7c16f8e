import { sectionsApi } from '@talaan/core/school/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { mapRead, useRead } from '../../hooks/useRead';
import { useYear } from '../../hooks/useYear';
import type { Action } from '../Button';
import { Screen } from '../frame/Screen';
import { Select } from '../Select';
import { Toolbar } from '../Toolbar';
import { StudentResults, StudentSearchBox, useStudentSearch } from './StudentSearch';

export function useSectionOptions(yearId: string | undefined) {
  const format = useFormat();
  return mapRead(useRead(sectionsApi.list, { yearId }), (sections) =>
    sections.map(({ id, gradeLevel, name }) => ({
      value: id,
      label: format.placement({ gradeLevel, sectionName: name }),
    })),
  );
}

interface Props {
  title: string;
  subtitle?: string;
  onOpen: (studentId: string) => void;
  mainAction?: Action | false;
  /** They stand beside the choice of section, and get the chosen one. */
  actions?: (sectionId?: string) => Action[];
}

/** The editor's first step. */
export function FindStudentScreen({ title, subtitle, onOpen, mainAction, actions }: Props) {
  const { t } = useTranslation();
  const sections = useSectionOptions(useYear().yearId).data ?? [];
  const [chosenSection, setSection] = useState('');
  const sectionId = sections.find(({ value }) => value === chosenSection)?.value;
  const search = useStudentSearch({ onOpen, sectionId });

  const top = (
    <>
      <StudentSearchBox search={search} />
      <Toolbar actions={actions?.(sectionId) ?? []}>
        <Select
          pill="accent"
          label={t('school.section')}
          options={[{ value: '', label: t('students.allSections') }, ...sections]}
          value={sectionId ?? ''}
          onChange={setSection}
        />
      </Toolbar>
    </>
  );
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      yearPicker
      read={search.read}
      top={top}
      mainAction={mainAction}
      page={search.turns}
    >
      <StudentResults search={search} />
    </Screen>
  );
}
