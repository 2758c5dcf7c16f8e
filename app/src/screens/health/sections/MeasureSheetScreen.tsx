import { healthApi } from '@talaan/core/health/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DayPicker } from '../../../components/calendar/DayPicker';
import { FormScreen } from '../../../components/form/FormScreen';
import { useScreenForm } from '../../../components/form/useScreenForm';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useRead } from '../../../hooks/useRead';
import { useWrite } from '../../../hooks/useWrite';
import { MeasureTable } from './MeasureTable';

const schema = healthApi.saveMeasures.input.omit({ date: true });

export function MeasureSheetScreen({ sectionId }: { sectionId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [date, setDate] = useState(format.today);
  const read = useRead(healthApi.measures, { sectionId, date }, { keepPrevious: true });
  const sheet = read.data;
  const write = useWrite();
  const form = useScreenForm({
    schema,
    values: sheet && { revision: sheet.revision, measures: sheet.measures },
    save: (checked) => write(healthApi.saveMeasures, { ...checked, sectionId, date }),
  });

  return (
    <FormScreen
      form={form}
      title={t('health.measure')}
      subtitle={sheet && format.placement(sheet)}
      read={read}
      headerAction={<DayPicker date={date} onChange={setDate} />}
    >
      {({ students }) => (
        <>
          <Text variant="caption">{t('health.sheetHelp')}</Text>
          <MeasureTable fields={form.fields} students={students} date={date} />
        </>
      )}
    </FormScreen>
  );
}
