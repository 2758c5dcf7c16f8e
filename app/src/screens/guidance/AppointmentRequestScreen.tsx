import { guidanceApi } from '@talaan/core/guidance/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FieldPair } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { DateField, TimeField } from '../../components/form/pickedFields';
import { TextField } from '../../components/form/typedFields';
import { useScreenForm } from '../../components/form/useScreenForm';
import { useFormat } from '../../hooks/useFormat';
import { useWrite } from '../../hooks/useWrite';
import { newId } from '../../platform/newId';

export function AppointmentRequestScreen() {
  const { t } = useTranslation();
  const write = useWrite();
  const [id] = useState(newId);
  const form = useScreenForm({
    schema: guidanceApi.request.input,
    values: { id, date: useFormat().today() },
    save: (request) => write(guidanceApi.request, request),
  });
  return (
    <FormScreen
      form={form}
      title={t('guidance.request')}
      subtitle={t('guidance.private')}
      submitLabel={t('guidance.send')}
    >
      <Card>
        <FieldPair>
          <DateField name="date" label={t('guidance.wantedDay')} />
          <TimeField name="time" optional label={t('guidance.time')} />
        </FieldPair>
        <TextField
          name="message"
          kind="sentences"
          multiline
          optional
          label={t('guidance.yourMessage')}
          hint={t('guidance.messageHint')}
        />
      </Card>
      <Banner tone="info" message={t('guidance.urgent')} />
    </FormScreen>
  );
}
