/** The i18next instance. Hermes has no Intl.PluralRules, which i18next needs for plurals. */
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import en from './en.json';
import ko from './ko.json';
import enPrivacy from './privacy.en.json';
import koPrivacy from './privacy.ko.json';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: {
      en: { translation: en, privacy: enPrivacy },
      ko: { translation: ko, privacy: koPrivacy },
    },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
