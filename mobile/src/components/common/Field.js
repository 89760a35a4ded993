import { colors, radii, spacing } from '@/theme'

import { Stack } from './Layout'
import { Text } from './Text'

/** Puts a label above a control and, below it, the error or else the hint. */
export function Field({ label, error, hint, children }) {
  return (
    <Stack gap={6}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="small" color={colors.danger} role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Stack>
  )
}

export const controlStyle = {
  minHeight: 48,
  paddingHorizontal: spacing.md,
  backgroundColor: colors.surface,
  borderColor: colors.controlBorder,
  borderWidth: 1,
  borderRadius: radii.control,
}
