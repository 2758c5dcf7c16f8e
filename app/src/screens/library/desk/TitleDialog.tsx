import { loanFields } from '@talaan/core/library/api';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { FormDialog } from '../../../components/form/FormDialog';
import { TextField } from '../../../components/form/typedFields';

const schema = z.object({ bookTitle: loanFields.shape.bookTitle });

interface Props {
  accessionNo: string;
  onLend: (bookTitle: string) => Promise<unknown>;
  onClose: () => void;
}

export function TitleDialog({ accessionNo, onLend, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <FormDialog
      title={t('library.number', { accessionNo })}
      message={t('library.newNumber')}
      confirmLabel={t('library.task_lend')}
      schema={schema}
      save={({ bookTitle }) => onLend(bookTitle)}
      onClose={onClose}
    >
      <TextField name="bookTitle" label={t('library.bookTitle')} autoFocus />
    </FormDialog>
  );
}
