import type { ClassSheet } from '@talaan/core/grades/api';
import { gradeIn, progressOf } from '@talaan/core/grades/progress';
import { quarterName } from '@talaan/core/grades/rules';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { dotted } from '../../../hooks/useFormat';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useIsWide } from '../../../theme/useTheme';
import { LockButton, UnlockButton } from '../locking';
import { cellKey, changesIn, type SheetStore } from './sheetStore';
import { useSaveSheet } from './useSaveSheet';

function LeftOutLines({ store }: { store: SheetStore }) {
  const { t } = useTranslation();
  const lines = useStore(store, (state) => state.leftOut);
  if (lines.length === 0) return null;
  return (
    <Banner
      tone="warning"
      message={t('grades.unplaced')}
      trailing={
        <IconButton
          icon="times"
          label={t('common.dismiss')}
          onPress={() => store.setState({ leftOut: [] })}
        />
      }
    >
      <ScrollView tabIndex={0} style={styles.lines}>
        {lines.map(({ line, why }, index) => (
          <Text key={index} variant="caption" tone="warning">
            “{line.trim().slice(0, 80)}” {t(`grades.unplaced_${why}`)}
          </Text>
        ))}
      </ScrollView>
    </Banner>
  );
}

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
  useLeaveGuard(unsaved > 0);

  return (
    <>
      <LeftOutLines store={store} />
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
            <Button label={t('common.save')} grow={!isWide} disabled={unsaved === 0} onPress={save} />
          </>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ lines: { maxHeight: 96 }, beside: { flex: 1 }, above: { width: '100%' } });
