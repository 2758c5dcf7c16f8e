import { gradesApi, type ClassSheet } from '@talaan/core/grades/api';
import { progressOf, workingQuarter } from '@talaan/core/grades/progress';
import { printingApi } from '@talaan/core/printing/api';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DownloadButton } from '../../../components/DownloadButton';
import { Screen } from '../../../components/frame/Screen';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { dotted, useFormat } from '../../../hooks/useFormat';
import { useRead } from '../../../hooks/useRead';
import type { GradeRoutes } from '../area';
import { QuarterChoices } from '../QuarterChoices';
import { useNextStep } from '../../school/useNextStep';
import { ScoreTable } from './ScoreTable';
import { SheetActions } from './SheetActions';
import { changesIn, createSheetStore } from './sheetStore';

function openingQuarter({ quarters, rows }: ClassSheet, asked: string | undefined): number {
  return (
    quarters.find((quarter) => String(quarter) === asked) ??
    workingQuarter(quarters.map((quarter) => progressOf(rows, quarter)))
  );
}

export function ClassSheetScreen({ classId, quarter: asked }: GradeRoutes['ClassSheet']) {
  const { t } = useTranslation();
  const format = useFormat();
  const read = useRead(gradesApi.sheet, { classId });
  const sheet = read.data;
  const [store] = useState(createSheetStore);
  const quarter = useStore(store, (state) => state.quarter) ?? (sheet && openingQuarter(sheet, asked));
  // Kept from then on, so that locking a quarter doesn't move the sheet to the next.
  useEffect(() => store.setState({ quarter }), [store, quarter]);
  const unsaved = useStore(store, (state) => changesIn(state).length > 0);
  const view = sheet && quarter ? { store, sheet, quarter } : undefined;

  return (
    <Screen
      wide
      title={sheet?.subjectName ?? t('grades.title')}
      subtitle={
        sheet &&
        dotted(format.placement(sheet), t('students.count', { count: sheet.rows.length }), sheet.yearLabel)
      }
      read={read}
      empty={{
        when: ({ rows }) => rows.length === 0,
        icon: 'user-graduate',
        title: t('grades.noStudents'),
        ...useNextStep('students'),
      }}
      footer={view && <SheetActions {...view} />}
    >
      {view && (
        <>
          <Row align="spread">
            <QuarterChoices
              scheme={view.sheet}
              quarters={view.sheet.quarters}
              chosen={view.quarter}
              onPress={(chosen) => store.setState({ quarter: chosen })}
            />
            {view.sheet.mayWrite && <Text variant="caption">{t('grades.sheetHelp')}</Text>}
          </Row>
          <ScoreTable {...view} />
          <Row align="end">
            <DownloadButton
              label={t('printing.saveSheet')}
              disabled={unsaved}
              endpoint={printingApi.classSheet}
              sent={{ classId }}
            />
          </Row>
        </>
      )}
    </Screen>
  );
}
