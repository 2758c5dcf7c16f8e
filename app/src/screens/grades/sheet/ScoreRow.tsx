import { formatShort, parseDecimal } from '@talaan/core/common/numbers';
import type { ClassSheet, SheetRow } from '@talaan/core/grades/api';
import { gradeIn } from '@talaan/core/grades/progress';
import { lockedStanding, PASSING, quarterName } from '@talaan/core/grades/rules';
import { listName } from '@talaan/core/students/names';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { CellInput } from '../../../platform/CellInput';
import { FinalGrade, Score } from '../Score';
import { pasteInto } from './pasteInto';
import { cellKey, checkScore, type SheetStore } from './sheetStore';
import { useTableStyles } from '../../../components/tableStyles';

interface Props {
  store: SheetStore;
  sheet: ClassSheet;
  row: SheetRow;
  /** On a phone, the one column that shows. */
  onlyQuarter: number | undefined;
}

export const ScoreRow = memo(function ScoreRow({ store, sheet, row, onlyQuarter }: Props) {
  const { t } = useTranslation();
  const styles = useTableStyles();
  const { language } = useFormat();
  const quarters = onlyQuarter ? [onlyQuarter] : sheet.quarters;
  const edits = useStore(
    store,
    useShallow((state) => quarters.map((quarter) => state.edits[cellKey(row, quarter)])),
  );
  const problems = edits.map(
    (edit) => edit && (checkScore(edit.text, language).fields?.[''] ?? edit.refusal),
  );
  const index = sheet.rows.indexOf(row);

  function cell(quarter: number, column: number) {
    const grade = gradeIn(row, quarter);
    if (!sheet.mayWrite || grade?.locked) {
      return (
        <View style={styles.inset}>
          <Score score={grade?.score} />
        </View>
      );
    }
    const text = edits[column]?.text ?? (grade ? formatShort(grade.score) : '');
    return (
      <CellInput
        ref={(input) => void store.inputs.set(cellKey(row, quarter), input)}
        aria-label={`${listName(row)} ${quarterName(quarter, sheet)}`}
        inputMode="decimal"
        value={text}
        invalid={!!problems[column]}
        style={[styles.input, (parseDecimal(text) ?? 0) < PASSING && !!text && styles.alarming]}
        onFocus={() => store.setState({ quarter })}
        onChangeText={(typed) => store.type([{ row, quarter, text: typed }])}
        onPasteCells={(clipboard) => pasteInto(store, sheet, { row: index, quarter }, clipboard)}
        onMove={(step) =>
          store.focus(step > 0 ? sheet.rows.slice(index + 1) : sheet.rows.slice(0, index).reverse(), quarter)
        }
      />
    );
  }

  return (
    <View role="row" style={styles.row}>
      <Row role="rowheader" style={styles.name}>
        <Text variant="strong">{listName(row)}</Text>
        {row.hasLeft && <Chip label={t('students.left')} />}
        {problems.map(
          (problem, column) =>
            problem && (
              <Text key={column} role="alert" variant="caption" tone="danger">
                {problem}
              </Text>
            ),
        )}
      </Row>
      {quarters.map((quarter, column) => (
        <View key={quarter} role="cell" style={styles.cell}>
          {cell(quarter, column)}
        </View>
      ))}
      {!onlyQuarter && (
        <View role="cell" style={styles.wideCell}>
          <FinalGrade {...lockedStanding(row.grades, sheet)} scheme={sheet} />
        </View>
      )}
    </View>
  );
});
