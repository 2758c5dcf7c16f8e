import { noClassDaysApi } from '@talaan/core/attendance/api';
import { gradeLevels } from '@talaan/core/school/levels';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '../../components/editor/RecordScreen';
import { FieldPair } from '../../components/form/Field';
import { ChoiceField, DateField } from '../../components/form/pickedFields';
import { TextField } from '../../components/form/typedFields';
import { useFormat } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';
import { useYear } from '../../hooks/useYear';

export function NoClassDayFormScreen({ id }: { id?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <RecordScreen
      api={noClassDaysApi}
      title={t('attendance.noClassDay')}
      id={id}
      records={useRead(noClassDaysApi.list, { yearId: useYear().yearId })}
      blank={{ date: format.today(), gradeLevels: [] }}
    >
      <TextField
        name="reason"
        kind="sentences"
        label={t('common.reason')}
        hint={t('attendance.reasonHint')}
      />
      <FieldPair>
        <DateField name="date" label={t('common.date')} />
        <DateField
          name="lastDate"
          optional
          label={t('attendance.lastDate')}
          hint={t('attendance.lastDateHint')}
        />
      </FieldPair>
      <ChoiceField
        name="gradeLevels"
        several
        optional
        label={t('attendance.gradeLevels')}
        hint={t('attendance.gradeLevelsHint')}
        options={gradeLevels.map((value) => ({ value, label: format.level(value) }))}
      />
    </RecordScreen>
  );
}
