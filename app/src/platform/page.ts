import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, type ViewStyle } from 'react-native';

import type { themeChoices } from '../stores/settings';
import type { Theme } from '../theme/colors';

export const device: 'phone' | 'browser' = 'phone';
export const hasMouse: boolean = false;
export const verticalPanOnly: ViewStyle = {};

/** Themes what the system draws: pickers, the keyboard and the ground behind the app. */
export function themeSystem(theme: Theme, choice: (typeof themeChoices)[number]): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(theme.page);
}

/** Gives the function that lifts the warning. A phone app has no tab to close. */
export function warnBeforeClosing(): (() => void) | undefined {
  return undefined;
}

/** Only a web page declares its language. */
export const setPageLanguage: (language: string) => void = () => {};
