// Every string of the app is under `en/`, and the keys are typed from those files.

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { isolated } from './direction';
import { translation } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native never reads text as markup, so this is all the escaping that a value needs.
  interpolation: { escapeValue: true, escape: isolated },
});

/** For code outside components, which use `useTranslation`. */
export const t = i18n.t;
