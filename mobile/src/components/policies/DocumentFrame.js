import { StyleSheet, View } from 'react-native'

import { cardStyle } from '@/components/common'
import { useIsTablet } from '@/hooks/useIsTablet'
import { colors, spacing } from '@/theme'

/** The background of a `PolicyDocument`: the whole page on a phone, and a card on a tablet. */
export function DocumentFrame({ children }) {
  const isTablet = useIsTablet()
  return <View style={[styles.page, isTablet && styles.card]}>{children}</View>
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.surface },
  card: { ...cardStyle, margin: spacing.lg },
})
