import type { ClassSheet } from '@talaan/core/grades/api';
import { progressOf, stateOf } from '@talaan/core/grades/progress';
import { quarterName } from '@talaan/core/grades/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useTableStyles } from '../../../components/tableStyles';
import { InSteps } from '../../../components/InSteps';
import { Text } from '../../../components/Text';
import { dotted } from '../../../hooks/useFormat';
import { useIsWide } from '../../../theme/useTheme';
import { ScoreRow } from './ScoreRow';
import type { SheetStore } from './sheetStore';

export function ScoreTable({
  store,
  sheet,
  quarter: chosen,
}: {
  store: SheetStore;
  sheet: ClassSheet;
  quarter: number;
}) {
  const { t } = useTranslation();
  const styles = useTableStyles();
  const isWide = useIsWide();
  return (
    <Card role="table" aria-label={sheet.subjectName} style={styles.table}>
      <View role="row" style={styles.head}>
        <Text role="columnheader" variant="label" style={styles.name}>
          {t('students.student')}
        </Text>
        {(isWide ? sheet.quarters : [chosen]).map((quarter) => {
          const state = stateOf(progressOf(sheet.rows, quarter));
          return (
            <View key={quarter} role="columnheader" style={styles.cell}>
              <View style={styles.inset}>
                {state === 'locked' && <Icon name="lock" size={10} />}
                <Text variant="label" tone={quarter === chosen ? 'accent' : undefined}>
                  {dotted(quarterName(quarter, sheet), state === 'draft' && t('grades.state_draft'))}
                </Text>
              </View>
            </View>
          );
        })}
        {isWide && (
          <View role="columnheader" style={styles.wideCell}>
            <Text variant="label">{t('grades.final')}</Text>
          </View>
        )}
      </View>
      <InSteps>
        {sheet.rows.map((row) => (
          <ScoreRow
            key={row.studentId}
            store={store}
            sheet={sheet}
            row={row}
            onlyQuarter={isWide ? undefined : chosen}
          />
        ))}
      </InSteps>
    </Card>
  );
}
