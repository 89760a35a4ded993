import { Picker } from '@react-native-picker/picker'
import { StyleSheet, View } from 'react-native'

import { colors, typography } from '@/theme'

import { controlStyle } from './Field'

/** The platform's picker: a wheel on iOS and a drop-down list on Android. */
export function OptionPicker({ label, options, value, onChange }) {
  return (
    <View style={controlStyle}>
      <Picker
        testID="option-picker"
        accessibilityLabel={label}
        mode="dropdown"
        selectedValue={value}
        onValueChange={(selectedValue) => onChange(selectedValue)}
        style={styles.picker}
        itemStyle={styles.item}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
    </View>
  )
}

const styles = StyleSheet.create({
  picker: {
    minHeight: 52,
    borderWidth: 0,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  item: { color: colors.text },
})
