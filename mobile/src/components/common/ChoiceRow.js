import { StyleSheet, View } from 'react-native'

import { colors, MIN_TOUCH_SIZE } from '@/theme'

import { Icon } from './Icon'
import { listRowStyle } from './ListRow'
import { Text } from './Text'
import { Touchable } from './Touchable'

const ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
}

export function ChoiceRow({ type = 'checkbox', label, description, isChecked, onPress, disabled }) {
  return (
    <Touchable
      role={type}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      onPress={onPress}
      disabled={disabled}
      style={styles.row}
    >
      <Icon
        name={isChecked ? ICONS[type].checked : ICONS[type].unchecked}
        size={24}
        color={isChecked ? colors.primary : colors.muted}
      />
      <View style={styles.content}>
        <Text variant="bodyStrong">{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { ...listRowStyle, minHeight: MIN_TOUCH_SIZE },
  content: { flex: 1 },
})
