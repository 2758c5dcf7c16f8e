import { sectionsApi } from '@talaan/core/school/api';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { mapRead, useRead } from '../../hooks/useRead';
import { useYear } from '../../hooks/useYear';
import { Screen } from '../frame/Screen';
import { Row } from '../Row';
import { Select } from '../Select';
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
  actions?: ReactNode;
  /** Stands beside the choice of section, and gets the chosen one. */
  SectionAction?: ComponentType<{ sectionId?: string }>;
}

/** The editor's first step. */
export function FindStudentScreen({ title, subtitle, onOpen, actions, SectionAction }: Props) {
  const { t } = useTranslation();
  const sections = useSectionOptions(useYear().yearId).data ?? [];
  const [chosenSection, setSection] = useState('');
  const sectionId = sections.find(({ value }) => value === chosenSection)?.value;
  const search = useStudentSearch({ onOpen, sectionId });

  const top = (
    <>
      <StudentSearchBox search={search} />
      <Row align="spread">
        <Row style={styles.ofSection}>
          <Select
            pill="accent"
            label={t('school.section')}
            options={[{ value: '', label: t('students.allSections') }, ...sections]}
            value={sectionId ?? ''}
            onChange={setSection}
          />
          {SectionAction && <SectionAction sectionId={sectionId} />}
        </Row>
        {actions}
      </Row>
    </>
  );
  return (
    <Screen title={title} subtitle={subtitle} yearPicker read={search.read} top={top} page={search.turns}>
      <StudentResults search={search} />
    </Screen>
  );
}

const styles = StyleSheet.create({ ofSection: { flexShrink: 1 } });
