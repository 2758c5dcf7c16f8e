import type { ClassSheet } from '@talaan/core/grades/api';
import { gradeIn, progressOf } from '@talaan/core/grades/progress';
import { quarterName } from '@talaan/core/grades/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { LeftOutLines } from '../../../components/sheet/LeftOutLines';
import { Text } from '../../../components/Text';
import { dotted } from '../../../hooks/useFormat';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useIsWide } from '../../../theme/useTheme';
import { LockButton, UnlockButton } from '../locking';
import { cellKey, changesIn, type SheetStore } from './sheetStore';
import { useSaveSheet } from './useSaveSheet';

export function SheetActions({
  store,
  sheet,
  quarter,
}: {
  store: SheetStore;
  sheet: ClassSheet;
  quarter: number;
}) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const save = useSaveSheet(store, sheet.classId);
  const { expected, locked } = progressOf(sheet.rows, quarter);
  const unsaved = useStore(store, (state) => changesIn(state).length);
  const entered = useStore(
    store,
    ({ edits }) =>
      sheet.rows.filter((row) => edits[cellKey(row, quarter)]?.text.trim() ?? gradeIn(row, quarter)).length,
  );
  const leftOut = useStore(store, (state) => state.leftOut);
  useLeaveGuard(unsaved > 0);

  return (
    <>
      <LeftOutLines lines={leftOut} onDismiss={() => store.setState({ leftOut: [] })} />
      <Row align="end">
        <Text variant="caption" style={isWide ? styles.beside : styles.above}>
          {dotted(
            `${quarterName(quarter, sheet)}: ${t('grades.entered', { entered, expected })}`,
            unsaved > 0 && t('grades.unsaved', { count: unsaved }),
          )}
        </Text>
        {locked > 0 && <UnlockButton taught={sheet} quarter={quarter} />}
        {sheet.mayWrite && (
          <>
            {locked < Math.max(expected, entered) && (
              <LockButton
                taught={sheet}
                quarter={quarter}
                missing={Math.max(0, expected - entered)}
                disabled={entered === locked}
                saveFirst={save}
              />
            )}
            <Button label={t('common.save')} disabled={unsaved === 0} onPress={save} />
          </>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ beside: { flex: 1 }, above: { width: '100%' } });
