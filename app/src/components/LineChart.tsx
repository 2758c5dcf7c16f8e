import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

const HEIGHT = 116;
const TOP = 28;
const BOTTOM = 20;

interface Props {
  title: string;
  /** Evenly spaced. A null value leaves its place empty. */
  points: { label: string; value: number | null }[];
  format: (value: number) => string;
  /** A dashed line to compare with. */
  guide?: { label: string; value: number };
}

export function LineChart({ title, points, format, guide }: Props) {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const slot = width / points.length;

  const plotted = points.flatMap(({ label, value }, index) =>
    value === null ? [] : { label, value, index },
  );
  const values = [...plotted, ...(guide ? [guide] : [])].map(({ value }) => value);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const yOf = (value: number) =>
    TOP + (HEIGHT - TOP - BOTTOM) * (high === low ? 0.5 : (high - value) / (high - low));
  const dots = plotted.map((point) => ({ ...point, x: slot * (point.index + 0.5), y: yOf(point.value) }));

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${plotted.map(({ label, value }) => `${label} ${format(value)}`).join(', ')}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        {guide && (
          <Line
            x2={width}
            y1={yOf(guide.value)}
            y2={yOf(guide.value)}
            stroke={theme.danger.text}
            strokeDasharray="4 4"
            opacity={0.6}
          />
        )}
        <Polyline
          points={dots.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={theme.accent.text}
          strokeWidth={3}
        />
        {dots.map(({ index, x, y }) => (
          <Circle key={index} cx={x} cy={y} r={5} fill={theme.accent.text} />
        ))}
      </Svg>
      {dots.map(({ index, value, y }) => (
        <Text
          key={index}
          variant="small"
          centered
          maxFontSizeMultiplier={1.3}
          style={[styles.floating, { left: slot * index, top: y - 24, width: slot }]}
        >
          {format(value)}
        </Text>
      ))}
      <View style={styles.axis}>
        {points.map(({ label }, index) => (
          <Text key={index} variant="caption" centered style={styles.tick}>
            {label}
          </Text>
        ))}
      </View>
      {guide && (
        <Text variant="caption" style={styles.legend}>
          <Text tone="danger">- - </Text>
          {guide.label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute' },
  axis: { flexDirection: 'row' },
  tick: { flex: 1 },
  legend: { alignSelf: 'flex-end' },
});
