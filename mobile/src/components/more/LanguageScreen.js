import { useTranslation } from 'react-i18next'

import { Card, ChoiceRow, Screen, Text } from '@/components/common'
import { LANGUAGE_NAMES } from '@/locales'
import { setLanguage } from '@/services/language'

export function LanguageScreen() {
  const { t, i18n } = useTranslation()
  return (
    <Screen>
      <Card isFlush role="radiogroup">
        {Object.entries(LANGUAGE_NAMES).map(([language, name]) => (
          <ChoiceRow
            key={language}
            type="radio"
            label={name}
            description={t('more.languageConventions', { lng: language })}
            isChecked={language === i18n.language}
            onPress={() => setLanguage(language)}
          />
        ))}
      </Card>
      <Text variant="caption">{t('more.languageHelp')}</Text>
    </Screen>
  )
}
