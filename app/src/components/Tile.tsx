import { Children, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { READABLE_WIDTH, spacing, typography } from '../theme/tokens';
import { useCardStyles } from './Card';
import { IconSquare } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { longestWord } from './Words';

interface Props {
  icon: string;
  tone: Tone;
  title: string;
  /** The tile's figure, where it has one. */
  value?: string;
  caption: string;
  onPress: () => void;
}

/** How wide a bold digit is, for its font size. */
const DIGIT_WIDTH = 0.7;

/** Shrinks on a narrow phone, since an amount that breaks in two reads as another. */
function Figure({ value }: { value: string }) {
  const [room, setRoom] = useState(0);
  const fitting = room / (longestWord(value) * DIGIT_WIDTH * useWindowDimensions().fontScale);
  return (
    <Text
      variant="figure"
      style={room > 0 && { fontSize: Math.min(fitting, typography.figure.fontSize) }}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
    >
      {value}
    </Text>
  );
}

export function Tile({ icon, tone, title, value, caption, onPress }: Props) {
  // All of a grid's titles go under their icons together, before the longest must.
  const stacked = useWindowDimensions().width < 375;
  return (
    <Touchable
      onPress={onPress}
      style={[useCardStyles().card, styles.tile, stacked && styles.narrow, !!value && styles.withValue]}
    >
      <Row style={stacked && styles.stacked}>
        <IconSquare name={icon} tone={tone} />
        {!!value && <Text variant="strong">{title}</Text>}
      </Row>
      <View style={styles.words}>
        {value ? (
          <Figure value={value} />
        ) : (
          <Text variant="strong" style={stacked && styles.narrowTitle}>
            {title}
          </Text>
        )}
        <Text variant="caption">{caption}</Text>
      </View>
    </Touchable>
  );
}

/** Two columns on a phone, one with large text, and `most` where there is room. */
export function TileGrid({ children, most = 2 }: { children: ReactNode; most?: number }) {
  const { width, fontScale } = useWindowDimensions();
  const room = width / fontScale;
  const columns = room < 300 ? 1 : room < READABLE_WIDTH ? 2 : most;
  return (
    <View style={styles.grid}>
      {Children.map(Children.toArray(children), (tile) => (
        <View style={[styles.slot, { width: `${100 / columns}%` }]}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  slot: { padding: spacing.md / 2 },
  tile: { flexGrow: 1 },
  narrow: { padding: spacing.md },
  narrowTitle: { fontSize: 14 },
  stacked: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'stretch' },
  withValue: { justifyContent: 'space-between' },
  words: { gap: 2 },
});
