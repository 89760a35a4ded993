import { StyleSheet } from 'react-native'

import { colors, darkColors, spacing } from '@/theme'

import { Button } from './Button'
import { cardStyle } from './Card'
import { IconDisc } from './Disc'
import { Stack } from './Layout'
import { Text } from './Text'

export function EmptyState({ icon, tone, title, message, action, secondaryAction, isDark }) {
  const palette = isDark ? darkColors : colors
  return (
    <Stack gap={spacing.lg} style={[cardStyle, styles.container, isDark && styles.dark]}>
      <IconDisc icon={icon} tone={tone} size={64} />
      <Stack gap={spacing.xs} style={styles.content}>
        <Text variant="header" color={palette.text} align="center" role="heading">
          {title}
        </Text>
        {message ? (
          <Text color={palette.muted} align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {(action || secondaryAction) && (
        <Stack gap={spacing.xs} style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </Stack>
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingVertical: 32 },
  dark: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: darkColors.panel,
    borderColor: darkColors.border,
  },
  content: { width: '100%', maxWidth: 380 },
  actions: { minWidth: 160, maxWidth: '100%' },
})
