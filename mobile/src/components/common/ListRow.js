import { StyleSheet } from 'react-native'

import { colors, spacing } from '@/theme'

import { IconDisc } from './Disc'
import { Icon } from './Icon'
import { Stack } from './Layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  value,
  trailing,
  isSelected,
  onPress,
  ...touchableProps
}) {
  return (
    <Touchable
      {...touchableProps}
      onPress={onPress}
      aria-selected={isSelected}
      style={[styles.row, isSelected && styles.selected]}
    >
      {icon ? <IconDisc icon={icon} tone={tone} /> : leading}
      <Stack gap={2} style={styles.content}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? <Text variant="caption">{subtitle}</Text> : subtitle}
      </Stack>
      {value ? (
        <Text variant="small" color={colors.muted} align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {onPress && <Icon name="chevron-right" />}
    </Touchable>
  )
}

export const listRowStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  paddingHorizontal: spacing.md,
  paddingVertical: 10,
}

const styles = StyleSheet.create({
  row: { ...listRowStyle, minHeight: 56 },
  selected: { backgroundColor: colors.page },
  content: { flex: 1 },
  value: { maxWidth: '45%' },
})
