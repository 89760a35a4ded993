// Hermes has no Intl.PluralRules, which i18next needs to select a plural form.
import 'intl-pluralrules'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

import { englishBundles } from './en'
import { chineseBundles } from './zh'

/** Each supported language, named in that language. */
export const LANGUAGE_NAMES = { en: 'English', zh: '简体中文' }

export const DEFAULT_LANGUAGE = 'en'

export const i18n = createInstance()

i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: {},
  interpolation: { escapeValue: false },
})

// Bundles are deep-merged, because every feature adds its own codes under `errors`.
for (const [language, bundles] of Object.entries({ en: englishBundles, zh: chineseBundles })) {
  bundles.forEach((bundle) => i18n.addResourceBundle(language, 'translation', bundle, true))
}
