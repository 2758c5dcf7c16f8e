import { givenStatuses, healthApi } from '@talaan/core/health/api';
import { givenDose } from '@talaan/core/health/rules';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/form/FormScreen';
import { CheckField, DateField } from '../../../components/form/pickedFields';
import { useScreenForm } from '../../../components/form/useScreenForm';
import { useFormat } from '../../../hooks/useFormat';
import { useRead } from '../../../hooks/useRead';
import { useWrite } from '../../../hooks/useWrite';
import type { HealthRoutes } from '../area';
import { DoseFields } from '../DoseFields';
import { GivenToField } from './GivenToField';

export function VaccineSheetScreen({ sectionId, vaccine, dose = '1' }: HealthRoutes['VaccineSheet']) {
  const { t } = useTranslation();
  const format = useFormat();
  const write = useWrite();
  const read = useRead(healthApi.section, { sectionId });
  const students = read.data?.students ?? [];
  const form = useScreenForm({
    schema: healthApi.vaccinate.input,
    values: {
      vaccine,
      dose: Number(dose),
      date: format.today(),
      status: 'complete',
      givenTo: [],
      restAreDue: !vaccine,
    },
    save(round) {
      // A tick from before the vaccine was named may be on a student who turns out to have had it.
      const covered = students
        .filter((student) => givenDose(student, round))
        .map(({ studentId }) => studentId);
      return write(healthApi.vaccinate, {
        ...round,
        sectionId,
        givenTo: round.givenTo.filter((id) => !covered.includes(id)),
      });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('health.vaccinate')}
      subtitle={read.data && format.placement(read.data)}
      read={read}
    >
      <Card>
        <DoseFields statuses={givenStatuses} known={students.flatMap(({ doses }) => doses)} />
        <DateField name="date" label={t('common.date')} />
        <CheckField name="restAreDue" label={t('health.restAreDue')} hint={t('health.restAreDueHint')} />
      </Card>
      <GivenToField students={students} />
    </FormScreen>
  );
}
