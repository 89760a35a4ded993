// The package's index would add every icon font to the bundle.
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'

import { colors } from '@/theme'

export function Icon({ name, size = 20, color = colors.muted }) {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />
}
