import { outcomes, type BadCell, type Preview, type PreviewRow } from '@talaan/core/imports/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { IconSquare } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Pager } from '../../components/Pager';
import { dotted } from '../../hooks/useFormat';

const PAGE_SIZE = 50;
const marks = {
  bad: { name: 'exclamation', tone: 'danger' },
  new: { name: 'plus', tone: 'success' },
  changed: { name: 'pen', tone: 'warning' },
  unchanged: { name: 'equals', tone: 'neutral' },
} as const;

/** The file's rows by what would become of them, starting with any that are bad. */
export function PreviewRows({
  preview: { rows, badCells },
  badRowCount,
}: {
  preview: Preview;
  badRowCount: number;
}) {
  const { t } = useTranslation();
  const lists = [
    { value: 'bad' as const, items: badCells, count: badRowCount },
    ...outcomes.map((value) => {
      const items = rows.filter(({ outcome }) => outcome === value);
      return { value, items, count: items.length };
    }),
  ].filter(({ count }) => count > 0);
  const [{ chosen, page }, setShown] = useState({ chosen: lists[0]!.value, page: 1 });
  const { value: shown, items } = lists.find(({ value }) => value === chosen) ?? lists[0]!;

  function wordsOf(item: BadCell | PreviewRow) {
    if ('message' in item) {
      const { sheet, row, column, heading, message } = item;
      const place = column ? t('imports.cell', { row, column, heading }) : t('imports.row', { row });
      return { title: dotted(sheet, place), detail: message };
    }
    const changes = item.changes.map(({ label, from, to }) => `${label}: ${from ? `${from} → ` : '+ '}${to}`);
    return { title: item.name, detail: [item.detail, ...changes].join('\n') };
  }

  return (
    <>
      <Choices
        label={t('imports.rows')}
        options={lists.map(({ value, count }) => ({ value, label: t(`imports.${value}`, { total: count }) }))}
        chosen={shown}
        onPress={(value) => setShown({ chosen: value, page: 1 })}
      />
      <Pager
        page={page}
        hasMore={items.length > page * PAGE_SIZE}
        onTurn={(next) => setShown({ chosen, page: next })}
      />
      <ListCard>
        {items.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map((item, index) => (
          <ListRow key={index} leading={<IconSquare {...marks[shown]} size={28} />} {...wordsOf(item)} />
        ))}
      </ListCard>
    </>
  );
}
