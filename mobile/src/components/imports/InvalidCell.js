import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/common'
import { radii, tones } from '@/theme'

/** The text of a rejected cell. Unlike a badge, it wraps inside a narrow column. */
export function InvalidCell({ text }) {
  const { t } = useTranslation()
  return (
    <View style={styles.cell}>
      <Text variant="caption" color={tones.red.text} numberOfLines={3} style={styles.text}>
        {text?.trim() || t('imports.emptyCell')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  cell: {
    flexShrink: 1,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.control,
    backgroundColor: tones.red.fill,
  },
  text: { fontSize: 11, fontWeight: '700' },
})
