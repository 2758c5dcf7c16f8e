import type { MeasureSheet } from '@talaan/core/health/api';
import { measureNames } from '@talaan/core/health/bmi';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { Card } from '../../../components/Card';
import { typedNumber } from '../../../components/form/useNumberField';
import { LeftOutLines, type LeftOutLine } from '../../../components/sheet/LeftOutLines';
import { readPaste } from '../../../components/sheet/readPaste';
import { useTableStyles } from '../../../components/tableStyles';
import { InSteps } from '../../../components/InSteps';
import { Text } from '../../../components/Text';
import { showToast } from '../../../stores/toast';
import { cellName, MeasureRow } from './MeasureRow';

interface Props extends Pick<MeasureSheet, 'students'> {
  fields: UseFormReturn;
  date: string;
}

export function MeasureTable({ fields, students, date }: Props) {
  const { t } = useTranslation();
  const styles = useTableStyles();
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const [leftOut, setLeftOut] = useState<LeftOutLine[]>([]);

  function paste(clipboard: string, row: number, firstColumn: number) {
    const pasted = readPaste(clipboard, students, { row, columns: measureNames.length - firstColumn });
    if (!pasted) return;
    for (const { studentId, column, text } of pasted.placed)
      fields.setValue(cellName(studentId, firstColumn + column), typedNumber(text), { shouldDirty: true });
    void fields.trigger();
    setLeftOut(pasted.unplaced);
    if (pasted.unplaced.length > 0) showToast(t('health.someLeftOut'), 'warning');
  }

  function focus(row: number, column: number) {
    const student = students[row];
    if (student) inputs.get(cellName(student.studentId, column))?.focus();
  }

  return (
    <>
      <LeftOutLines lines={leftOut} onDismiss={() => setLeftOut([])} />
      <Card role="table" aria-label={t('health.measure')} style={styles.table}>
        <View role="row" style={styles.head}>
          <Text role="columnheader" variant="label" style={styles.name}>
            {t('students.student')}
          </Text>
          {measureNames.map((name) => (
            <View key={name} role="columnheader" style={styles.cell}>
              <Text variant="label">{t(`health.field_${name}`)}</Text>
            </View>
          ))}
        </View>
        <InSteps>
          {students.map((student, row) => (
            <MeasureRow
              key={student.studentId}
              student={student}
              date={date}
              inputs={inputs}
              onPaste={(clipboard, column) => paste(clipboard, row, column)}
              onMove={(step, column) => focus(row + step, column)}
            />
          ))}
        </InSteps>
      </Card>
    </>
  );
}
