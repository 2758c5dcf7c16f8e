import { libraryApi, loansApi } from '@talaan/core/library/api';
import type { StudentIdentity } from '@talaan/core/students/api';
import { listName } from '@talaan/core/students/names';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import {
  StudentResults,
  StudentSearchBox,
  useStudentDetail,
  useStudentSearch,
} from '../../../components/editor/StudentSearch';
import { Unloaded } from '../../../components/frame/Unloaded';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useRead } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import { useWrite } from '../../../hooks/useWrite';
import { OpenLoans } from '../LoanLists';
import { AccessionBox } from './AccessionBox';
import { TitleDialog } from './TitleDialog';
import type { Handle } from './useDeskLog';

interface Props {
  dueAt: string;
  dueInput: ReactNode;
  handle: Handle;
}

interface Scan {
  student: StudentIdentity;
  accessionNo: string;
}

function BorrowerSearch({ onFound }: { onFound: (student: StudentIdentity) => void }) {
  const { t } = useTranslation();
  const search = useStudentSearch({ listsAll: false, onOpen: (_id, student) => onFound(student) });
  const { data, failure } = search.read;
  return (
    <>
      <StudentSearchBox search={search} autoFocus />
      {!search.isFiltered && <Text variant="caption">{t('library.borrowerHint')}</Text>}
      {search.isFiltered &&
        (data ? (
          <StudentResults search={search} />
        ) : (
          <Unloaded failure={failure} onRetry={search.openOnlyMatch} />
        ))}
    </>
  );
}

export function Lending({ dueAt, dueInput, handle }: Props) {
  const { t } = useTranslation();
  const { send } = useSession();
  const write = useWrite();
  const format = useFormat();
  const detailOf = useStudentDetail();
  const [borrower, setBorrower] = useState<StudentIdentity>();
  const nextBorrower = () => setBorrower(undefined);
  const loans = useRead(libraryApi.loans, { studentId: borrower?.id }, { enabled: !!borrower }).data;
  // More books, or the next student, can be scanned before a new book's title is asked for.
  const [[untitled], setUntitled] = useState<Scan[]>([]);

  async function lend({ student, accessionNo }: Scan, bookTitle: string) {
    const fields = { studentId: student.id, accessionNo, bookTitle, borrowedAt: format.today(), dueAt };
    return { ...(await write(loansApi.create, fields)), student };
  }

  async function lendOrAsk(scan: Scan) {
    const { bookTitle } = (await send(libraryApi.title, { accessionNo: scan.accessionNo })).reply;
    return bookTitle ? lend(scan, bookTitle) : setUntitled((waiting) => [...waiting, scan]);
  }

  return (
    <>
      {borrower ? (
        <Card>
          <ListRow
            title={listName(borrower)}
            detail={detailOf(borrower)}
            trailing={<Button kind="soft" label={t('library.nextStudent')} onPress={nextBorrower} />}
          />
          <AccessionBox
            hint={t('library.lendHint')}
            paused={!!untitled}
            onEnter={(accessionNo) =>
              handle(accessionNo, () => lendOrAsk({ student: borrower, accessionNo }))
            }
            onEmptyEnter={nextBorrower}
          />
          {dueInput}
        </Card>
      ) : (
        <BorrowerSearch onFound={setBorrower} />
      )}
      {loans && <OpenLoans loans={loans} />}
      {untitled && (
        <TitleDialog
          key={untitled.accessionNo}
          accessionNo={untitled.accessionNo}
          onLend={(bookTitle) =>
            lend(untitled, bookTitle).then((loan) => handle(loan.accessionNo, async () => loan))
          }
          onClose={() => setUntitled((waiting) => waiting.filter((other) => other !== untitled))}
        />
      )}
    </>
  );
}
