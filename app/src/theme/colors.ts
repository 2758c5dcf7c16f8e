export const accents = {
  ube: { from: '#6431D0', to: '#A927B8', lightTint: '#EEE8FC', onDark: '#BDA4FF', darkTint: '#2E2450' },
  dagat: { from: '#1D55CF', to: '#0A7599', lightTint: '#E4EDFD', onDark: '#8FB6FF', darkTint: '#1B2B4D' },
  palay: { from: '#13713F', to: '#4A7A0C', lightTint: '#E1F4E7', onDark: '#72D69B', darkTint: '#173526' },
  gumamela: { from: '#B8174F', to: '#C8401A', lightTint: '#FCE6ED', onDark: '#FF9DBB', darkTint: '#461C2C' },
  mangga: { from: '#A34A06', to: '#946A00', lightTint: '#FCEEDB', onDark: '#F6BC62', darkTint: '#3E2C12' },
  bato: { from: '#334155', to: '#52668A', lightTint: '#E7EBF1', onDark: '#B4C2D8', darkTint: '#283040' },
} as const;
export type AccentName = keyof typeof accents;
export const accentNames = Object.keys(accents) as AccentName[];

/** Each tone has a `text` colour that is readable on its `tint`, on a card and on the page. */
export const tones = ['accent', 'neutral', 'success', 'warning', 'danger', 'info'] as const;
export type Tone = (typeof tones)[number];

const schemes = {
  light: {
    page: '#F6F4FB',
    card: '#FFFFFF',
    text: '#1F1A2B',
    line: '#E6E2F0',
    shadow: '0 2px 6px rgba(31, 26, 43, 0.06)',
    raised: '0 6px 20px rgba(31, 26, 43, 0.2)',
    neutral: { text: '#625C72', tint: '#EEEBF5' },
    success: { text: '#13713F', tint: '#E1F4E7' },
    warning: { text: '#8A4B00', tint: '#FCEEDB' },
    danger: { text: '#B3261E', tint: '#FCE8E6' },
    info: { text: '#1D55CF', tint: '#E4EDFD' },
  },
  dark: {
    page: '#131118',
    card: '#1E1B27',
    text: '#F3F1F8',
    line: '#322E40',
    shadow: '0 2px 6px rgba(0, 0, 0, 0.25)',
    raised: '0 6px 20px rgba(0, 0, 0, 0.6)',
    neutral: { text: '#ABA5BC', tint: '#2A2636' },
    success: { text: '#72D69B', tint: '#173526' },
    warning: { text: '#F6BC62', tint: '#3E2C12' },
    danger: { text: '#FF9C94', tint: '#47201F' },
    info: { text: '#8FB6FF', tint: '#1B2B4D' },
  },
};
type Scheme = keyof typeof schemes;

export function buildTheme(scheme: Scheme, accentName: AccentName) {
  const { from, to, lightTint, onDark, darkTint } = accents[accentName];
  return {
    ...schemes[scheme],
    scheme,
    accent: scheme === 'light' ? { text: from, tint: lightTint } : { text: onDark, tint: darkTint },
    gradient: [from, to] as const,
    /** The ground of a main button or a chosen chip. */
    fill: from,
    /** On the gradient or the fill. */
    onFill: { text: '#FFFFFF', tint: 'rgba(0, 0, 0, 0.22)' },
    scrim: 'rgba(12, 10, 18, 0.6)',
  };
}
export type Theme = ReturnType<typeof buildTheme>;
