import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useIsTablet } from '@/hooks/useIsTablet'
import { useLayoutSize } from '@/hooks/useLayoutSize'
import { colors, radii, spacing } from '@/theme'

import { IconButton } from './IconButton'
import { Row, Stack } from './Layout'
import { Text } from './Text'

const MAX_SHEET_WIDTH = 560
const ENTRY_ANIMATION = FadeIn.duration(150)

/**
 * A modal panel at the bottom of a phone or in the centre of a tablet. With `isScrollable` false,
 * it has a fixed height for a child that scrolls by itself. The children render in a portal outside
 * the navigator, so hooks that read the screen's focus belong in the parent.
 */
export function Sheet({ visible, title, onClose, footer, isScrollable = true, children }) {
  const { t } = useTranslation()
  const isTablet = useIsTablet()
  const insets = useSafeAreaInsets()
  const [{ width, height }, handleLayout] = useLayoutSize(useWindowDimensions())
  const maxHeight = height - insets.top - spacing.xl * 2

  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useEffect(() => {
    if (visible) Keyboard.dismiss()
  }, [visible])

  if (!visible) return null

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <Animated.View entering={ENTRY_ANIMATION} onLayout={handleLayout} style={styles.fill}>
          <Modal
            visible
            onDismiss={onClose}
            overlayAccessibilityLabel={t('ui.dismiss')}
            style={!isTablet && styles.phoneModal}
            contentContainerStyle={[styles.surface, { width: Math.min(width, MAX_SHEET_WIDTH) }]}
          >
            <View
              style={[
                styles.panel,
                { maxHeight },
                !isTablet && [styles.phonePanel, { paddingBottom: insets.bottom }],
              ]}
            >
              <Row isSpread style={styles.header}>
                <Text variant="header" role="heading" numberOfLines={3}>
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  label={t('ui.close')}
                  color={colors.muted}
                  onPress={onClose}
                />
              </Row>
              {isScrollable ? (
                <ScrollView
                  alwaysBounceVertical={false}
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.section}
                >
                  {children}
                </ScrollView>
              ) : (
                <View style={[styles.section, styles.fixedBody]}>{children}</View>
              )}
              {footer && <Stack style={styles.section}>{footer}</Stack>}
            </View>
          </Modal>
        </Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  phoneModal: { justifyContent: 'flex-end', marginBottom: 0 },
  surface: { alignSelf: 'center', borderRadius: radii.sheet },
  panel: { backgroundColor: colors.surface, borderRadius: radii.sheet },
  phonePanel: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: { padding: spacing.sm, paddingLeft: spacing.lg },
  section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  fixedBody: { height: 520, flexShrink: 1 },
})
