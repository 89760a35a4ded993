import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Row, Text, Touchable } from '@/components/common'
import { LANGUAGE_NAMES } from '@/locales'
import { setLanguage } from '@/services/language'
import { colors, MIN_TOUCH_SIZE, spacing } from '@/theme'

export function LanguageSwitch() {
  const { i18n } = useTranslation()
  return (
    <Row role="radiogroup" gap={0} style={styles.row}>
      {Object.entries(LANGUAGE_NAMES).map(([language, name]) => (
        <Touchable
          key={language}
          role="radio"
          aria-checked={language === i18n.language}
          onPress={() => setLanguage(language)}
          style={styles.option}
        >
          <Text
            variant="small"
            color={colors.onPrimary}
            style={language === i18n.language && styles.selected}
          >
            {name}
          </Text>
        </Touchable>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  option: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  selected: { fontWeight: '700', textDecorationLine: 'underline' },
})
