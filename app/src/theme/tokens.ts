export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 16, xl: 22, pill: 999 } as const;

export const TOUCH_TARGET = 44;
export const INPUT_HEIGHT = 48;
/** From this window width, staff get the side bar and full tables. */
export const WIDE = 900;
export const READABLE_WIDTH = 720;
export const TABLE_WIDTH = 1100;

export const typography = {
  display: { fontSize: 36, fontWeight: '800' },
  figure: { fontSize: 24, fontWeight: '800' },
  title: { fontSize: 22, fontWeight: '800' },
  heading: { fontSize: 17, fontWeight: '700' },
  strong: { fontSize: 15, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  small: { fontSize: 12, fontWeight: '700' },
  label: { fontSize: 11, fontWeight: '700', letterSpacing: 0.5, textTransform: 'uppercase' },
} as const;
