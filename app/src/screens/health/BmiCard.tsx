import type { Bmi } from '@talaan/core/health/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import { categoryChip, formatBmi } from './words';

export function BmiCard({ bmi: { value, category, forAge, isAdult }, date }: { bmi: Bmi; date: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card testID="bmi">
      <Row align="spread">
        <View accessible>
          <Text variant="label">{t('health.bmi')}</Text>
          <Text variant="display">{formatBmi(value)}</Text>
          <Text variant="caption">{format.date(date)}</Text>
        </View>
        <View style={styles.categories}>
          {forAge && (
            <Row accessible align="end">
              <Text variant="strong">{t('health.forAge')}</Text>
              <Chip {...categoryChip(forAge)} />
            </Row>
          )}
          <Row accessible align="end">
            {!isAdult && <Text variant="caption">{t('health.adultScale')}</Text>}
            <Chip {...categoryChip(category)} {...(!isAdult && { tone: 'neutral' })} />
          </Row>
        </View>
      </Row>
      {!isAdult && <Text variant="caption">{t(forAge ? 'health.forAgeNote' : 'health.noAgeNote')}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({ categories: { flexGrow: 1, flexShrink: 1, gap: spacing.sm } });
