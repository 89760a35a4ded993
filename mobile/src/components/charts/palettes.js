import { colors, darkColors } from '@/theme'

export const LIGHT_PALETTE = {
  background: colors.surface,
  grid: colors.divider,
  baseline: colors.controlBorder,
  text: colors.muted,
}

export const DARK_PALETTE = {
  background: darkColors.panel,
  grid: darkColors.divider,
  baseline: darkColors.border,
  text: darkColors.muted,
}
