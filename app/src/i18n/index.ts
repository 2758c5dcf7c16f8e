import '../platform/pluralRules';

import { languages, type Phrases } from '@talaan/core/common/phrases';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { setPageLanguage } from '../platform/page';
import { useSettings } from '../stores/settings';
import { accounts } from './locales/accounts';
import { announcements } from './locales/announcements';
import { attendance } from './locales/attendance';
import { audit } from './locales/audit';
import { common } from './locales/common';
import { fees } from './locales/fees';
import { grades } from './locales/grades';
import { guidance } from './locales/guidance';
import { health } from './locales/health';
import { home } from './locales/home';
import { imports } from './locales/imports';
import { library } from './locales/library';
import { nextYear } from './locales/nextYear';
import { notifications } from './locales/notifications';
import { printing } from './locales/printing';
import { school } from './locales/school';
import { students } from './locales/students';

export const phrases = {
  accounts,
  announcements,
  attendance,
  audit,
  common,
  fees,
  grades,
  guidance,
  health,
  home,
  imports,
  library,
  notifications,
  nextYear,
  printing,
  school,
  students,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: { [Area in keyof typeof phrases]: Record<keyof (typeof phrases)[Area], string> };
    };
  }
}

function translationAt(position: number) {
  return Object.fromEntries(
    Object.entries<Phrases>(phrases).flatMap(([area, ofArea]) =>
      Object.entries(ofArea).map(([key, phrase]) => [`${area}.${key}`, phrase[position]]),
    ),
  );
}

i18next.on('languageChanged', setPageLanguage);
void i18next.use(initReactI18next).init({
  resources: Object.fromEntries(
    languages.map((language, position) => [language, { translation: translationAt(position) }]),
  ),
  lng: useSettings.getState().language,
  interpolation: { escapeValue: false },
});

useSettings.subscribe(({ language }, before) => {
  if (language !== before.language) void i18next.changeLanguage(language);
});
