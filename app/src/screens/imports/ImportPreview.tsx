import type { Preview } from '@talaan/core/imports/api';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { IconSquare } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { PreviewRows } from './PreviewRows';
import type { Import } from './useImport';

export function ImportPreview({ state, preview }: { state: Import; preview: Preview }) {
  const { t } = useTranslation();
  const { rows, badCells, questions, notes, ignoredColumns } = preview;
  const badRowCount = new Set(badCells.map(({ sheet, row }) => `${row} ${sheet}`)).size;
  const ignored =
    ignoredColumns.length > 0 ? [t('imports.ignored', { columns: ignoredColumns.join(', ') })] : [];

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconSquare name="file-excel" tone="success" />}
          title={state.fileName ?? ''}
          detail={t('imports.notSavedYet', { count: rows.length + badRowCount })}
          trailing={
            <Button
              kind="plain"
              label={t('imports.change')}
              disabled={state.savedRows !== undefined}
              onPress={state.choose}
            />
          }
        />
      </ListCard>
      {badRowCount > 0 && <Banner tone="danger" message={t('imports.badRows', { count: badRowCount })} />}
      {questions.map(({ name, example, choices }) => (
        <Card key={name}>
          <Text variant="strong">{t(`imports.${name}`, { example })}</Text>
          <Choices
            label={t(`imports.${name}`, { example })}
            options={choices.map(({ value, reading }) => ({
              value,
              label: t(`imports.${value}`, { reading }),
            }))}
            chosen={state.answers[name] ?? null}
            disabled={state.savedRows !== undefined}
            onPress={(value) => state.answer({ ...state.answers, [name]: value })}
          />
          <Text variant="caption">{t('imports.questionHint')}</Text>
        </Card>
      ))}
      {[...notes, ...ignored].map((note) => (
        <Banner key={note} tone="info" message={note} />
      ))}
      <PreviewRows key={preview.revision} preview={preview} badRowCount={badRowCount} />
    </>
  );
}
