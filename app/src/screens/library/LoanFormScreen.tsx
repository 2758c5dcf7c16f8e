import { libraryApi, loansApi } from '@talaan/core/library/api';
import { usualDueDate } from '@talaan/core/library/rules';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '../../components/editor/RecordScreen';
import { FieldPair, useField, useFieldValue } from '../../components/form/Field';
import { DateField } from '../../components/form/pickedFields';
import { TextField } from '../../components/form/typedFields';
import { useFormat } from '../../hooks/useFormat';
import { mapRead, useRead } from '../../hooks/useRead';
import { useSettled } from '../../hooks/useSettled';
import type { LibraryRoutes } from './area';

/** For a new loan, a number seen before fills in its title, but never over one that was typed. */
function BookFields({ isNew }: { isNew: boolean }) {
  const { t } = useTranslation();
  const accessionNo = useSettled(useFieldValue<string | null>('accessionNo')?.trim() ?? '');
  const known =
    useRead(libraryApi.title, { accessionNo }, { enabled: isNew && !!accessionNo }).data?.bookTitle ?? null;
  const title = useField<string>('bookTitle', String);
  const filledIn = useRef<string | null>(null);

  const fillIn = useEffectEvent((found: string | null) => {
    if (!isNew || (title.value && title.value !== filledIn.current)) return;
    filledIn.current = found;
    if (found !== title.value) title.onChange(found);
  });
  useEffect(() => fillIn(known), [known]);

  return (
    <>
      {/* A barcode reader ends with Enter, which must not save the form yet. */}
      <TextField
        name="accessionNo"
        kind="code"
        label={t('library.accessionNo')}
        onSubmitEditing={undefined}
      />
      <TextField name="bookTitle" label={t('library.bookTitle')} />
    </>
  );
}

export function LoanFormScreen({ studentId, id }: LibraryRoutes['LoanForm']) {
  const { t } = useTranslation();
  const today = useFormat().today();
  return (
    <RecordScreen
      api={loansApi}
      title={t('library.loan')}
      id={id}
      records={mapRead(useRead(loansApi.read, { id: id ?? '' }, { enabled: !!id }), (loan) => [loan])}
      blank={{ studentId, borrowedAt: today, dueAt: usualDueDate(today) }}
    >
      <BookFields isNew={!id} />
      <FieldPair>
        <DateField name="borrowedAt" label={t('library.borrowedAt')} />
        <DateField name="dueAt" label={t('library.dueAt')} />
      </FieldPair>
      <DateField name="returnedAt" optional label={t('library.returnedAt')} />
    </RecordScreen>
  );
}
