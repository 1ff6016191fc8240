// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { englishResources } from './resources';

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    resources: { en: englishResources },
    lng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // Values are rendered by <Text>, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
