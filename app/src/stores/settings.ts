import type { Language } from '@talaan/core/common/phrases';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';

import type { DeviceStorage } from '../services';
import type { AccentName } from '../theme/colors';

export const themeChoices = ['system', 'light', 'dark'] as const;

interface Settings {
  accent: AccentName;
  theme: (typeof themeChoices)[number];
  language: Language;
  notifications: boolean;
  /** Null follows the school's active year. */
  selectedYearId: string | null;
  /** The last one used, to fill in at sign-in. */
  schoolCode: string;
}

export const useSettings = create<Settings>(() => ({
  accent: 'ube',
  theme: 'system',
  language: ['fil', 'tl'].includes(getLocales()[0]?.languageCode ?? '') ? 'fil' : 'en',
  notifications: true,
  selectedYearId: null,
  schoolCode: '',
}));

const SETTINGS_KEY = 'talaan.settings';

export async function restoreSettings({ settings }: DeviceStorage): Promise<void> {
  const stored = await settings.getItem(SETTINGS_KEY);
  useSettings.subscribe((state) => void settings.setItem(SETTINGS_KEY, JSON.stringify(state)));
  if (stored) useSettings.setState(JSON.parse(stored));
}
