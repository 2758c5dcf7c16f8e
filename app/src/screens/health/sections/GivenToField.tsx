import type { SectionMember } from '@talaan/core/health/api';
import { givenDose } from '@talaan/core/health/rules';
import { listName } from '@talaan/core/students/names';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { Checkbox } from '../../../components/Checkbox';
import { Chip } from '../../../components/Chip';
import { toggled } from '../../../components/Choices';
import { useField, useFieldValue } from '../../../components/form/Field';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { doseChip } from '../words';

/** A tick for each student who lacks the form's dose, then those who have had it. */
export function GivenToField({ students }: { students: SectionMember[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const field = useField<string[]>('givenTo', String);
  const wanted = {
    vaccine: useFieldValue<string | null>('vaccine') ?? '',
    dose: useFieldValue<number>('dose'),
  };
  const waiting = students.filter((student) => !givenDose(student, wanted));
  const waitingIds = waiting.map(({ studentId }) => studentId);
  const ticked = waitingIds.filter((id) => field.value?.includes(id));
  const allTicked = ticked.length === waiting.length;

  const tickAll = waiting.length > 0 && (
    <Button
      kind="plain"
      label={t(allTicked ? 'health.tickNone' : 'health.tickAll')}
      onPress={() => field.onChange(allTicked ? [] : waitingIds)}
    />
  );
  return (
    <>
      <Section title={t('health.givenTo', { ticked: ticked.length, total: waiting.length })} action={tickAll}>
        {!!field.notes.error && (
          <Text role="alert" variant="caption" tone="danger">
            {field.notes.error}
          </Text>
        )}
        {waiting.length > 0 && (
          <ListCard>
            {waiting.map((student) => (
              <Checkbox
                key={student.studentId}
                label={listName(student)}
                checked={ticked.includes(student.studentId)}
                onChange={() => field.onChange(toggled(ticked, student.studentId))}
              />
            ))}
          </ListCard>
        )}
      </Section>
      {waiting.length < students.length && (
        <Section title={t('health.alreadyGiven')}>
          <ListCard>
            {students.map((student) => {
              const dose = givenDose(student, wanted);
              return (
                dose && (
                  <ListRow
                    key={student.studentId}
                    title={listName(student)}
                    detail={dose.date && format.date(dose.date)}
                    trailing={<Chip {...doseChip(dose)} />}
                  />
                )
              );
            })}
          </ListCard>
        </Section>
      )}
    </>
  );
}
