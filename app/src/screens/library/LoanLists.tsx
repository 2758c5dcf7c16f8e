import type { Loan } from '@talaan/core/library/api';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { RecordList } from '../../components/editor/RecordList';
import { dotted, useFormat } from '../../hooks/useFormat';

interface Props {
  loans: Loan[];
  onEdit?: (id?: string) => void;
}

export function OpenLoans({ loans, onEdit }: Props) {
  const { t } = useTranslation();
  const format = useFormat();

  function badge({ daysOverdue, dueAt }: Loan) {
    if (daysOverdue > 0) return <Chip tone="danger" icon="exclamation-circle" label={t('library.overdue')} />;
    return dueAt === format.today() && <Chip tone="warning" icon="clock" label={t('library.dueToday')} />;
  }
  return (
    <RecordList
      title={t('library.onLoan')}
      records={loans.filter(({ returnedAt }) => !returnedAt)}
      emptyText={t('library.noneYet')}
      onEdit={onEdit}
      rowOf={(loan) => ({
        title: loan.bookTitle,
        body: t('library.dueOn', { date: format.date(loan.dueAt) }),
        detail: dotted(
          t('library.number', loan),
          loan.daysOverdue > 0 && t('library.daysLate', { count: loan.daysOverdue }),
        ),
        trailing: badge(loan),
      })}
    />
  );
}

export function LoanLists({ loans, onEdit }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <OpenLoans loans={loans} onEdit={onEdit} />
      <RecordList
        title={t('library.history')}
        records={loans.flatMap(({ returnedAt, ...loan }) => (returnedAt ? { ...loan, returnedAt } : []))}
        emptyText={t('library.noHistory')}
        rowOf={({ id, bookTitle, borrowedAt, returnedAt }) => ({
          title: bookTitle,
          detail: t('library.span', { borrowed: format.day(borrowedAt), returned: format.date(returnedAt) }),
          onPress: onEdit && (() => onEdit(id)),
        })}
      />
    </>
  );
}
