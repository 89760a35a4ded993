import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton, Text } from '@/components/common'
import { useCurrentZone } from '@/hooks/useCurrentZone'
import { colors, MIN_TOUCH_SIZE, spacing } from '@/theme'

/** Shows `options.title` above the name of the current zone, unless `options.isZoneHidden`. */
export function Header({ options, onBack }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const zone = useCurrentZone()
  // Both sides have the same width, which centres the title.
  const sideStyle = [styles.side, options.renderActions && styles.wideSide]

  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.bar}>
        <View style={sideStyle}>
          {onBack && (
            <IconButton
              icon="arrow-left"
              label={t('navigation.back')}
              color={colors.onPrimary}
              onPress={onBack}
            />
          )}
        </View>
        <View style={styles.titles}>
          <Text
            variant="header"
            color={colors.onPrimary}
            align="center"
            role="heading"
            numberOfLines={1}
          >
            {options.title}
          </Text>
          {zone && !options.isZoneHidden && (
            <Text variant="caption" color={colors.onPrimaryMuted} align="center" numberOfLines={1}>
              {zone.name}
            </Text>
          )}
        </View>
        <View style={[sideStyle, styles.rightSide]}>{options.renderActions?.()}</View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.primary },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: spacing.xs },
  side: { flexDirection: 'row', minWidth: MIN_TOUCH_SIZE },
  wideSide: { minWidth: 2 * MIN_TOUCH_SIZE },
  rightSide: { justifyContent: 'flex-end' },
  titles: { flex: 1 },
})
