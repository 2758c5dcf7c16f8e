import { needsCheck, type PlannedStudent } from '@talaan/core/nextYear/plan';
import { FAILURES_TO_STAY } from '@talaan/core/nextYear/rules';
import { foldedWords, hasEveryWord } from '@talaan/core/students/names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { SearchBox } from '../../components/SearchBox';
import { Select } from '../../components/Select';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { OutcomeChips } from './OutcomeChips';
import { StudentPlace, useDestinations } from './StudentPlace';
import type { Rollover } from './useRollover';

const SHOWN_AT_ONCE = 60;

export function StudentsStep({ rollover }: { rollover: Rollover }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { yearEnd, plan } = rollover;
  const destinationsFrom = useDestinations(plan);
  const [{ text, sectionId, most }, setView] = useState({ text: '', sectionId: '', most: SHOWN_AT_ONCE });

  const words = foldedWords(text);
  const section = yearEnd.sections.find(({ id }) => id === sectionId);
  function isListed(student: PlannedStudent) {
    if (words.length > 0) return hasEveryWord(student.name + student.studentNo, text);
    return section ? student.sectionId === section.id : needsCheck(student);
  }
  const listed = plan.students.filter(isListed);
  const passed = listed.filter(({ settled, failedCount }) => !settled && failedCount < FAILURES_TO_STAY);

  return (
    <>
      <Text tone="neutral">{t('nextYear.studentsHint', { count: FAILURES_TO_STAY })}</Text>
      <OutcomeChips plan={plan} />
      <SearchBox
        label={t('nextYear.search')}
        value={text}
        onChangeText={(typed) => setView({ text: typed, sectionId, most: SHOWN_AT_ONCE })}
      />
      {words.length === 0 && (
        <Row align="spread">
          <Select
            pill="accent"
            label={t('nextYear.show')}
            options={[
              { value: '', label: t('nextYear.toCheck', { count: plan.students.filter(needsCheck).length }) },
              ...yearEnd.sections.map((one) => ({ value: one.id, label: format.placement(one) })),
            ]}
            value={section?.id ?? ''}
            onChange={(chosen) => setView({ text, sectionId: chosen, most: SHOWN_AT_ONCE })}
          />
          {section && passed.length > 0 && (
            <Select
              pill="accent"
              label={t('nextYear.sendSection')}
              options={[{ value: '', label: t('nextYear.sendSection') }, ...destinationsFrom(section)]}
              value=""
              onChange={(destination) => rollover.send(passed, destination)}
            />
          )}
        </Row>
      )}
      {listed.length > 0 ? (
        <ListCard>
          {listed.slice(0, most).map((student) => (
            <StudentPlace key={student.studentId} student={student} rollover={rollover} />
          ))}
        </ListCard>
      ) : words.length > 0 || section ? (
        <EmptyState icon="user-graduate" title={t('students.noMatch')} />
      ) : (
        <EmptyState
          icon="check"
          tone="success"
          title={t('nextYear.nobodyToCheck')}
          hint={t('nextYear.nobodyToCheckHint')}
        />
      )}
      {listed.length > most && (
        <Button
          kind="soft"
          label={t('nextYear.showMore')}
          onPress={() => setView({ text, sectionId, most: most + SHOWN_AT_ONCE })}
        />
      )}
    </>
  );
}
