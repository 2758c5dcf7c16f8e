import { check } from '@talaan/core/api/errors';
import { possibleMeasure, type MeasureSheet } from '@talaan/core/health/api';
import { bmiOf, measureNames } from '@talaan/core/health/bmi';
import { listName } from '@talaan/core/students/names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { useNumberField } from '../../../components/form/useNumberField';
import { Row } from '../../../components/Row';
import { useTableStyles } from '../../../components/tableStyles';
import { Text } from '../../../components/Text';
import { longestWord, Words } from '../../../components/Words';
import { dotted, useFormat } from '../../../hooks/useFormat';
import { CellInput } from '../../../platform/CellInput';
import { categoryChip, formatBmi } from '../words';

export const cellName = (studentId: string, column: number) =>
  `measures.${studentId}.${measureNames[column]}`;

interface Props {
  student: MeasureSheet['students'][number];
  date: string;
  /** Every cell of the sheet, by its name. */
  inputs: Map<string, TextInput | null>;
  onPaste: (clipboard: string, column: number) => void;
  onMove: (rows: number, column: number) => void;
}

export function MeasureRow({ student, date, inputs, onPaste, onMove }: Props) {
  const { t } = useTranslation();
  const styles = useTableStyles();
  const [typing, setTyping] = useState(false);
  const { studentId } = student;
  const cells = {
    height: useNumberField(cellName(studentId, 0)),
    weight: useNumberField(cellName(studentId, 1)),
  };
  const checked = check(
    possibleMeasure,
    { height: cells.height.value, weight: cells.weight.value },
    useFormat().language,
  );
  const bmi = !checked.fields && bmiOf({ ...checked.value, date }, student);
  // A slip shows as soon as the nurse moves on, while the child is still there.
  const problemOf = (name: keyof typeof cells) => (!typing || cells[name].invalid) && checked.fields?.[name];

  return (
    <View role="row" style={[styles.row, narrow.row]}>
      <Words role="rowheader" room={Math.max(110, longestWord(listName(student)) * 8.5)}>
        <Text variant="strong">{listName(student)}</Text>
        {bmi && (
          <Text variant="caption">
            {dotted(
              `${t('health.bmi')} ${formatBmi(bmi.value)}`,
              bmi.forAge && categoryChip(bmi.forAge).label,
            )}
          </Text>
        )}
        {measureNames.map((name) => {
          const { theirs } = cells[name].notes;
          const note = dotted(
            problemOf(name),
            theirs && `${t(`health.${name}`)}. ${t('common.theirValue', { value: theirs })}`,
          );
          return (
            !!note && (
              <Text key={name} role="alert" variant="caption" tone="danger">
                {note}
              </Text>
            )
          );
        })}
      </Words>
      <Row>
        {measureNames.map((name, column) => (
          <View key={name} role="cell" style={styles.cell}>
            <CellInput
              ref={(input) => {
                cells[name].attach(input);
                inputs.set(cellName(studentId, column), input);
              }}
              aria-label={`${listName(student)} ${t(`health.field_${name}`)}`}
              inputMode="decimal"
              {...cells[name].input}
              invalid={!!problemOf(name)}
              style={styles.input}
              onFocus={() => setTyping(true)}
              onBlur={() => setTyping(false)}
              onPasteCells={(clipboard) => onPaste(clipboard, column)}
              onMove={(rows) => onMove(rows, column)}
            />
          </View>
        ))}
      </Row>
    </View>
  );
}

// On a small phone the cells go under the name, which would otherwise break mid-word.
const narrow = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 2, paddingVertical: 6 },
});
