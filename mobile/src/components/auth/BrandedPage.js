import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { Logo, Stack, Text } from '@/components/common'
import { colors, radii, spacing } from '@/theme'

const SIDE_BY_SIDE_MIN_WIDTH = 840
const LARGE_LOGO_MIN_HEIGHT = 700

/** The logo and name with a form card: side by side on a wide screen, stacked otherwise. */
export function BrandedPage({ footer, children }) {
  const { t } = useTranslation()
  const { width, height } = useWindowDimensions()
  const isSideBySide = width >= SIDE_BY_SIDE_MIN_WIDTH

  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, isSideBySide && styles.sideBySide]}
        >
          <Stack gap={spacing.sm} style={styles.brand}>
            <Logo size={height >= LARGE_LOGO_MIN_HEIGHT ? 88 : 52} />
            <Stack gap={0}>
              <Text variant="figure" color={colors.onPrimary} align="center" role="heading">
                {t('auth.appName')}
              </Text>
              <Text color={colors.onPrimaryMuted} align="center">
                {t('auth.tagline')}
              </Text>
            </Stack>
          </Stack>
          <Stack gap={spacing.xs} style={styles.column}>
            <Stack style={styles.card}>{children}</Stack>
            {footer}
          </Stack>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.primary },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: 20,
    paddingVertical: spacing.md,
  },
  sideBySide: { flexDirection: 'row', gap: 120 },
  brand: { alignItems: 'center' },
  column: { width: '100%', maxWidth: 420 },
  card: { padding: 20, backgroundColor: colors.surface, borderRadius: radii.card },
})
