import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import translation from './en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders values as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
