// All text comes from the locale files, through this instance.
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './en.json';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React needs no HTML escaping, but braces in a name must not be read as the next placeholder.
  interpolation: { escape: (value) => value.replaceAll('{{', '{\u2060{') },
});
