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

function LendTo({
  student,
  onNext,
  dueAt,
  dueInput,
  handle,
}: Props & { student: StudentIdentity; onNext: () => void }) {
  const { t } = useTranslation();
  const { send } = useSession();
  const write = useWrite();
  const format = useFormat();
  const detailOf = useStudentDetail();
  const loans = useRead(libraryApi.loans, { studentId: student.id }).data;
  // Several new books can be scanned before the first one's title is asked for.
  const [[untitled], setUntitled] = useState<string[]>([]);

  async function lend(accessionNo: string, bookTitle: string) {
    const fields = { studentId: student.id, accessionNo, bookTitle, borrowedAt: format.today(), dueAt };
    return { ...(await write(loansApi.create, fields)), student };
  }

  const scan = (accessionNo: string) =>
    handle(accessionNo, async () => {
      const { bookTitle } = (await send(libraryApi.title, { accessionNo })).reply;
      return bookTitle
        ? lend(accessionNo, bookTitle)
        : setUntitled((waiting) => [...new Set([...waiting, accessionNo])]);
    });

  return (
    <>
      <Card>
        <ListRow
          title={listName(student)}
          detail={detailOf(student)}
          trailing={<Button kind="soft" label={t('library.nextStudent')} onPress={onNext} />}
        />
        <AccessionBox hint={t('library.lendHint')} onEnter={scan} onEmptyEnter={onNext} />
        {dueInput}
      </Card>
      {loans && <OpenLoans loans={loans} />}
      {!!untitled && (
        <TitleDialog
          key={untitled}
          accessionNo={untitled}
          onLend={(bookTitle) => lend(untitled, bookTitle).then((loan) => handle(untitled, async () => loan))}
          onClose={() => setUntitled((waiting) => waiting.filter((other) => other !== untitled))}
        />
      )}
    </>
  );
}

export function Lending(props: Props) {
  const [student, setStudent] = useState<StudentIdentity>();
  if (!student) return <BorrowerSearch onFound={setStudent} />;
  return <LendTo {...props} student={student} onNext={() => setStudent(undefined)} />;
}
