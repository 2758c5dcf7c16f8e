import { noteStatuses, promissoryNotesApi } from '@talaan/core/fees/records';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '../../../components/editor/RecordScreen';
import { FieldPair } from '../../../components/form/Field';
import { ChoiceField, DateField } from '../../../components/form/pickedFields';
import { NumberField, TextField } from '../../../components/form/typedFields';
import type { FeeFormParams } from '../useFeeAccount';
import { useFeeForm } from './useFeeForm';

export function PromissoryNoteFormScreen(params: FeeFormParams) {
  const { t } = useTranslation();
  const { screen, own } = useFeeForm(params, 'notes');
  const statuses = noteStatuses.map((value) => ({ value, label: t(`fees.status_${value}`) }));
  return (
    <RecordScreen {...screen} api={promissoryNotesApi} blank={{ ...own, status: 'pending' }}>
      <FieldPair>
        <NumberField name="amount" label={t('fees.amount')} hint={t('fees.noteHint')} />
        <DateField name="promisedDate" label={t('fees.promisedDate')} />
      </FieldPair>
      <TextField name="reason" kind="sentences" multiline label={t('common.reason')} />
      <ChoiceField name="status" label={t('common.status')} options={statuses} />
    </RecordScreen>
  );
}
