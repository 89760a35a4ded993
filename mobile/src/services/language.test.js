import AsyncStorage from '@react-native-async-storage/async-storage'
import { getLocales } from 'expo-localization'

import { i18n } from '@/locales'

import { restoreLanguage, setLanguage } from './language'

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }))

function setDeviceLanguages(languageCodes) {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })))
}

beforeEach(() => AsyncStorage.clear())

test.each([
  [['zh', 'en'], 'zh'],
  [['ja'], 'en'],
  [['ja', 'zh'], 'zh'],
])('a device with the languages %j starts in %s', async (languageCodes, expectedLanguage) => {
  setDeviceLanguages(languageCodes)

  await restoreLanguage()

  expect(i18n.language).toBe(expectedLanguage)
})

test('a chosen language takes precedence over that of the device', async () => {
  setDeviceLanguages(['zh'])
  await setLanguage('en')

  await restoreLanguage()

  expect(i18n.language).toBe('en')
})
