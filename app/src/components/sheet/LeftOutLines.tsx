import type { UnplacedLine } from '@talaan/core/students/paste';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '../Banner';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export interface LeftOutLine {
  line: string;
  why: UnplacedLine['why'] | 'closed';
}

export function LeftOutLines({ lines, onDismiss }: { lines: LeftOutLine[]; onDismiss: () => void }) {
  const { t } = useTranslation();
  if (lines.length === 0) return null;
  return (
    <Banner
      tone="warning"
      message={t('students.unplaced')}
      trailing={<IconButton icon="times" label={t('common.dismiss')} onPress={onDismiss} />}
    >
      <ScrollView tabIndex={0} style={styles.lines}>
        {lines.map(({ line, why }, index) => (
          <Text key={index} variant="caption" tone="warning">
            “{line.trim().slice(0, 80)}” {t(`students.unplaced_${why}`)}
          </Text>
        ))}
      </ScrollView>
    </Banner>
  );
}

const styles = StyleSheet.create({ lines: { maxHeight: 96 } });
