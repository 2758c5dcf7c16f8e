import { givenStatuses, healthApi } from '@talaan/core/health/api';
import { roundsOf } from '@talaan/core/health/rules';
import { listName } from '@talaan/core/students/names';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { DeleteButton } from '../../../components/editor/DeleteButton';
import { FormScreen } from '../../../components/form/FormScreen';
import { DateField } from '../../../components/form/pickedFields';
import { useScreenForm } from '../../../components/form/useScreenForm';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { findIn, mapRead, useRead } from '../../../hooks/useRead';
import { useWrite } from '../../../hooks/useWrite';
import type { HealthRoutes } from '../area';
import { DoseFields } from '../DoseFields';

export function RoundFormScreen({ sectionId, round }: HealthRoutes['RoundForm']) {
  const { t } = useTranslation();
  const format = useFormat();
  const write = useWrite();
  const section = useRead(healthApi.section, { sectionId });
  const read = findIn(
    mapRead(section, ({ students }) => roundsOf(students)),
    ({ id }) => id === round,
  );
  const form = useScreenForm({
    schema: healthApi.correctRound.input,
    values: read.data && { ...read.data, round },
    save: (right) => write(healthApi.correctRound, { ...right, sectionId }),
  });
  const remove = () => write(healthApi.removeRound, { sectionId, round }).then(() => form.leave());

  return (
    <FormScreen
      form={form}
      title={t('health.correctRound')}
      subtitle={section.data && format.placement(section.data)}
      read={read}
      actions={<DeleteButton onDelete={remove} />}
    >
      {({ givenTo }) => (
        <>
          <Text tone="neutral">{t('health.correctRoundHint')}</Text>
          <Card>
            <DoseFields
              statuses={givenStatuses}
              known={section.data?.students.flatMap(({ doses }) => doses)}
            />
            <DateField name="date" label={t('common.date')} />
          </Card>
          <Section title={t('students.count', { count: givenTo.length })}>
            <Card>
              <Text>{givenTo.map(listName).join('\n')}</Text>
            </Card>
          </Section>
        </>
      )}
    </FormScreen>
  );
}
