import { MD3LightTheme } from 'react-native-paper'

import { colors, darkColors, tones } from './colors'

export const paperTheme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.tint,
    onPrimaryContainer: colors.primaryDark,
    secondary: colors.primaryDark,
    secondaryContainer: colors.tint,
    onSecondaryContainer: tones.blue.text,
    background: colors.page,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.divider,
    onSurfaceVariant: colors.muted,
    surfaceDisabled: colors.border,
    onSurfaceDisabled: colors.muted,
    outline: colors.controlBorder,
    outlineVariant: colors.divider,
    error: colors.danger,
    inverseSurface: colors.text,
    inverseOnSurface: colors.onPrimary,
    inversePrimary: darkColors.accent,
    backdrop: colors.backdrop,
    shadow: 'transparent',
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
}
