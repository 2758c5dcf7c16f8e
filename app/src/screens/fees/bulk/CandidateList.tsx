import type { Candidate } from '@talaan/core/fees/bulk';
import { SEARCH_PAGE_SIZE } from '@talaan/core/students/api';
import { foldedWords, listName, searchTextOf } from '@talaan/core/students/names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { Checkbox } from '../../../components/Checkbox';
import { Chip } from '../../../components/Chip';
import { toggled } from '../../../components/Choices';
import { useStudentDetail } from '../../../components/editor/StudentSearch';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Pager } from '../../../components/Pager';
import { Row } from '../../../components/Row';
import { SearchBox } from '../../../components/SearchBox';

interface Props {
  candidates: Candidate[];
  unticked: ReadonlySet<string>;
  onChange: (unticked: ReadonlySet<string>) => void;
}

export function CandidateList({ candidates, unticked, onChange }: Props) {
  const { t } = useTranslation();
  const detailOf = useStudentDetail();
  const [{ typed, page }, setView] = useState({ typed: '', page: 1 });
  const words = foldedWords(typed);
  const found = candidates.filter((student) => words.every((word) => searchTextOf(student).includes(word)));

  function rowOf(student: Candidate) {
    const { id, skipped } = student;
    const [name, detail] = [listName(student), detailOf(student)];
    if (skipped)
      return (
        <ListRow
          key={id}
          title={name}
          detail={detail}
          trailing={<Chip label={t(`fees.skipped_${skipped}`)} />}
        />
      );
    const toggle = () => onChange(new Set(toggled([...unticked], id)));
    return <Checkbox key={id} label={name} detail={detail} checked={!unticked.has(id)} onChange={toggle} />;
  }

  return (
    <>
      <Row>
        <Button kind="plain" label={t('fees.chooseAll')} onPress={() => onChange(new Set())} />
        <Button
          kind="plain"
          label={t('fees.chooseNone')}
          onPress={() => onChange(new Set(candidates.map(({ id }) => id)))}
        />
      </Row>
      <SearchBox
        label={t('students.search')}
        value={typed}
        onChangeText={(text) => setView({ typed: text, page: 1 })}
      />
      {found.length > 0 ? (
        <ListCard>{found.slice((page - 1) * SEARCH_PAGE_SIZE, page * SEARCH_PAGE_SIZE).map(rowOf)}</ListCard>
      ) : (
        <EmptyState icon="user-graduate" title={t('students.noMatch')} />
      )}
      <Pager
        page={page}
        hasMore={found.length > page * SEARCH_PAGE_SIZE}
        onTurn={(next) => setView({ typed, page: next })}
      />
    </>
  );
}
