import { guidanceApi, guidanceSessionsApi } from '@talaan/core/guidance/api';
import { sessionStatuses } from '@talaan/core/guidance/rules';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { RecordScreen } from '../../components/editor/RecordScreen';
import { Field, FieldPair, useFieldValue } from '../../components/form/Field';
import {
  CheckField,
  ChoiceField,
  DateField,
  SelectField,
  TimeField,
} from '../../components/form/pickedFields';
import { TextField } from '../../components/form/typedFields';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { mapRead, useRead } from '../../hooks/useRead';
import { useMe } from '../../hooks/useSession';
import type { GuidanceRoutes } from './area';
import { sessionStatusName } from './sessionRow';

function NotesFields() {
  const { t } = useTranslation();
  const shared = useFieldValue<boolean>('sharedWithStudent');
  return (
    <>
      <TextField
        name="notes"
        kind="sentences"
        multiline
        numberOfLines={7}
        optional
        label={t('guidance.notes')}
      />
      <CheckField name="sharedWithStudent" label={t('guidance.share')} />
      <Banner
        tone={shared ? 'warning' : 'info'}
        message={t(shared ? 'guidance.willSee' : 'guidance.wontSee')}
      />
    </>
  );
}

export function SessionFormScreen({ studentId, id }: GuidanceRoutes['SessionForm']) {
  const { t } = useTranslation();
  const me = useMe();
  const read = useRead(guidanceSessionsApi.read, { id: id ?? '' }, { enabled: !!id });
  const { counselorId, counselorName, message, status } = read.data ?? {};
  const counselors = new Map(
    (useRead(guidanceApi.counselors, {}).data ?? [me]).map((one) => [one.id, one.name]),
  );
  // Its own counselor may have left since.
  if (counselorId && counselorName) counselors.set(counselorId, counselorName);

  return (
    <RecordScreen
      api={guidanceSessionsApi}
      title={t('guidance.session')}
      id={id}
      records={mapRead(read, (session) => [{ ...session, counselorId: counselorId ?? me.id }])}
      blank={{
        studentId,
        counselorId: me.id,
        date: useFormat().today(),
        status: 'scheduled',
        sharedWithStudent: false,
      }}
    >
      {!!message && (
        <Field label={t('guidance.message')}>
          <Text selectable>{message}</Text>
        </Field>
      )}
      <ChoiceField
        name="status"
        label={t('common.status')}
        hint={status === 'requested' ? t('guidance.answerHint') : undefined}
        options={sessionStatuses.map((value) => ({ value, label: sessionStatusName(value) }))}
      />
      <FieldPair>
        <DateField name="date" label={t('common.date')} />
        <TimeField name="time" label={t('guidance.time')} />
      </FieldPair>
      <SelectField
        name="counselorId"
        label={t('guidance.counselor')}
        options={[...counselors].map(([value, label]) => ({ value, label }))}
      />
      <NotesFields />
    </RecordScreen>
  );
}
