import { BottomTabBarHeightContext } from 'expo-router/js-tabs'
import { HeaderHeightContext } from 'expo-router/react-navigation'
import { useContext } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors, spacing } from '@/theme'

import { Stack } from './Layout'
import { OfflineBanner } from './OfflineBanner'
import { readableWidthStyle, useScrollProps } from './useScrollProps'

/** The fixed parts of a page: safe areas, keyboard avoidance, the Offline banner and the footer. */
export function ScreenFrame({ footer, children }) {
  const insets = useSafeAreaInsets()
  const headerHeight = useContext(HeaderHeightContext)
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined
  const bottomInset = hasTabBar ? 0 : insets.bottom
  const safeAreaPadding = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset,
  }

  // KeyboardAvoidingView measures from the top of its parent, which on a stack screen includes the
  // header. The outer view starts below the header on every screen. The keyboard covers the inset.
  return (
    <View style={styles.page}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight - bottomInset}
        style={styles.page}
      >
        <OfflineBanner />
        <View style={[styles.page, safeAreaPadding, footer && styles.aboveFooter]}>{children}</View>
        {footer && (
          <View style={[styles.footer, safeAreaPadding]}>
            <Stack gap={spacing.sm} style={[styles.footerContent, readableWidthStyle]}>
              {footer}
            </Stack>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  )
}

export function ScrollPane({ onRefresh, isWide, children, ...scrollViewProps }) {
  const scrollProps = useScrollProps({ onRefresh, isWide })
  return (
    <ScrollView {...scrollProps} {...scrollViewProps}>
      <Stack>{children}</Stack>
    </ScrollView>
  )
}

export function Screen({ footer, ...paneProps }) {
  return (
    <ScreenFrame footer={footer}>
      <ScrollPane {...paneProps} />
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  aboveFooter: { paddingBottom: 0 },
  footer: { backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: 1 },
  footerContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
})
