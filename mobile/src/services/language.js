import AsyncStorage from '@react-native-async-storage/async-storage'
import { getLocales } from 'expo-localization'

import { DEFAULT_LANGUAGE, i18n, LANGUAGE_NAMES } from '@/locales'

const STORAGE_KEY = 'tallyport.language'

function getDeviceLanguage() {
  const locale = getLocales().find(({ languageCode }) => languageCode in LANGUAGE_NAMES)
  return locale?.languageCode ?? DEFAULT_LANGUAGE
}

/** Applies the language that the user chose or, until they choose one, the device's. */
export async function restoreLanguage() {
  await i18n.changeLanguage((await AsyncStorage.getItem(STORAGE_KEY)) ?? getDeviceLanguage())
}

export async function setLanguage(language) {
  await Promise.all([i18n.changeLanguage(language), AsyncStorage.setItem(STORAGE_KEY, language)])
}
