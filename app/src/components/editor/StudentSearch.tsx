import { studentsApi, type StudentIdentity } from '@talaan/core/students/api';
import { listName } from '@talaan/core/students/names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { dotted, useFormat } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { useSettled } from '../../hooks/useSettled';
import { useYear } from '../../hooks/useYear';
import { hasMouse } from '../../platform/page';
import { ListCard } from '../Card';
import { EmptyState } from '../EmptyState';
import { Initials } from '../Initials';
import { ListRow } from '../ListRow';
import { Pager } from '../Pager';
import { SearchBox } from '../SearchBox';

interface Options {
  onOpen: (studentId: string, student: StudentIdentity) => void;
  sectionId?: string;
  /** Whether to list everyone before anything is typed. */
  listsAll?: boolean;
}

export function useStudentSearch({ onOpen, sectionId, listsAll = true }: Options) {
  const session = useSession();
  const [text, setText] = useState('');
  const filter = { yearId: useYear().yearId, sectionId, q: useSettled(text.trim()) };
  const [turned, setTurned] = useState({ of: '', page: 1, turns: 0 });
  const page = turned.of === JSON.stringify(filter) ? turned.page : 1;
  const read = useRead(
    studentsApi.search,
    { ...filter, page },
    { keepPrevious: true, enabled: listsAll || !!filter.q },
  );

  /** Asks afresh: the list on screen may still be that of fewer letters. */
  async function openOnlyMatch() {
    const q = text.trim();
    const answer = await session.send(studentsApi.search, { ...filter, q, page: 1 }).catch(() => null);
    const found = answer?.reply.students ?? [];
    const match =
      found.length === 1 ? found[0] : found.find(({ studentNo, lrn }) => q === studentNo || q === lrn);
    if (match) onOpen(match.id, match);
  }

  const turnTo = (next: number) =>
    setTurned({ of: JSON.stringify(filter), page: next, turns: turned.turns + 1 });
  return {
    text,
    setText,
    page,
    turns: turned.turns,
    turnTo,
    read,
    onOpen,
    openOnlyMatch,
    listsAll,
    isFiltered: !!(filter.q || sectionId),
  };
}

type Search = ReturnType<typeof useStudentSearch>;

export function StudentSearchBox({
  search,
  autoFocus = hasMouse && search.listsAll,
}: {
  search: Search;
  autoFocus?: boolean;
}) {
  const { t } = useTranslation();
  return (
    <SearchBox
      label={t('students.search')}
      autoFocus={autoFocus}
      blurOnSubmit={!hasMouse}
      value={search.text}
      onChangeText={search.setText}
      onSubmitEditing={search.openOnlyMatch}
    />
  );
}

export function useStudentDetail() {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ studentNo, placement }: StudentIdentity) =>
    dotted(
      studentNo,
      placement ? format.placement(placement) : t('students.notEnrolled'),
      placement?.hasLeft && t('students.left'),
    );
}

export function StudentResults({ search: { read, page, turnTo, onOpen, isFiltered } }: { search: Search }) {
  const { t } = useTranslation();
  const detailOf = useStudentDetail();
  if (!read.data?.students.length) {
    const which = isFiltered ? 'noMatch' : 'none';
    return (
      <EmptyState icon="user-graduate" title={t(`students.${which}`)} hint={t(`students.${which}Hint`)} />
    );
  }
  return (
    <>
      <ListCard>
        {read.data.students.map((student) => (
          <ListRow
            key={student.id}
            leading={<Initials name={`${student.firstName} ${student.lastName}`} />}
            title={listName(student)}
            detail={detailOf(student)}
            onPress={() => onOpen(student.id, student)}
          />
        ))}
      </ListCard>
      <Pager page={page} hasMore={read.data.hasMore} onTurn={turnTo} />
    </>
  );
}
