import type { ViewStyle } from 'react-native';

import type { Theme } from '../theme/colors';

export const device = 'browser';
export const hasMouse = !matchMedia('(pointer: coarse)').matches;

/** Leaves sideways drags to the tabs. Otherwise the browser takes them. */
export const verticalPanOnly = { touchAction: 'pan-y pinch-zoom' } as ViewStyle;

export function themeSystem(theme: Theme): void {
  Object.assign(document.documentElement.style, { colorScheme: theme.scheme, background: theme.page });
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', theme.gradient[0]);
}

export function warnBeforeClosing(): () => void {
  const warn = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}

export function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
}
