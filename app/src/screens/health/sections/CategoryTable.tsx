import type { SectionMember } from '@talaan/core/health/api';
import { categoryCounts } from '@talaan/core/health/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { useTableStyles } from '../../../components/tableStyles';
import { Text } from '../../../components/Text';

const columns = ['boys', 'girls', 'total'] as const;

export function CategoryTable({ students }: { students: SectionMember[] }) {
  const { t } = useTranslation();
  const table = useTableStyles();
  const rows = categoryCounts(students).filter(
    ({ category, total }) => total > 0 || category !== 'unclassified',
  );
  return (
    <Section title={t('health.counts')}>
      <Card role="table" aria-label={t('health.counts')} style={table.table}>
        <View role="row" style={table.head}>
          <Text role="columnheader" variant="label" style={table.name}>
            {t('health.bmiForAge')}
          </Text>
          {columns.map((column) => (
            <Text
              key={column}
              role="columnheader"
              variant="label"
              maxFontSizeMultiplier={1}
              style={styles.count}
            >
              {t(`health.${column}`)}
            </Text>
          ))}
        </View>
        {rows.map((row) => (
          <View key={row.category} role="row" style={[table.row, styles.row]}>
            <Text role="rowheader" style={table.name}>
              {t(`health.category_${row.category}`)}
            </Text>
            {columns.map((column) => (
              <Text
                key={column}
                role="cell"
                variant={column === 'total' ? 'strong' : 'body'}
                style={styles.count}
              >
                {row[column]}
              </Text>
            ))}
          </View>
        ))}
      </Card>
      {rows.some(({ category }) => category === 'unclassified') && (
        <Text variant="caption">{t('health.noAgeNote')}</Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 38 }, count: { minWidth: 46, textAlign: 'right' } });
