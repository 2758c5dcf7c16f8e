import { describe, expect, test } from 'vitest';

import { accentNames, buildTheme } from './colors';

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

function luminance(hex) {
  const [red, green, blue] = channels(hex).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const lights = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...lights) / Math.min(...lights);
}

test('contrast is measured as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  test.each(accentNames)('keeps all text at 4.5:1 with %s', (accent) => {
    const { onFill, ...theme } = buildTheme(scheme, accent);
    const tones = Object.values(theme).filter((value) => value.tint);
    expect(tones).toHaveLength(6);

    const pairs = [
      ...[theme.fill, ...theme.gradient].map((ground) => [onFill.text, ground]),
      ...tones.flatMap((tone) =>
        [tone.text, theme.text, theme.neutral.text].flatMap((text) =>
          [tone.tint, theme.neutral.tint, theme.card, theme.page].map((ground) => [text, ground]),
        ),
      ),
    ];
    expect(pairs.filter((pair) => !(contrast(...pair) >= 4.5))).toEqual([]);
  });
});
