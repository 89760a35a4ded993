import { parseISO } from 'date-fns/parseISO'
import { useCallback, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'

import { useFormatter } from '@/hooks/useFormatter'
import { useServices } from '@/hooks/useServices'
import { formatIsoDate } from '@/utils/dateFormat'

import { ButtonField } from './SelectField'

// The picker is a dialog on Android, and a set of wheels below the field on iOS.
const IS_DIALOG = Platform.OS === 'android'

/** A calendar date input. `value`, the limits and the argument of `onChange` are `YYYY-MM-DD`. */
export function DateField({ value, minimumDate, maximumDate, onChange, ...fieldProps }) {
  const { i18n } = useTranslation()
  const { DateTimePicker } = useServices()
  const formatter = useFormatter()
  const [isOpen, setIsOpen] = useState(false)

  const pickerDate = value || formatIsoDate(new Date())

  function togglePicker() {
    // The wheels report only changes, so an empty field takes the date that they open on.
    if (!value && !IS_DIALOG) onChange(pickerDate)
    setIsOpen(!isOpen)
  }

  // The Android dialog resets its selection whenever it receives a new callback.
  const onChangeRef = useRef(onChange)
  useEffect(() => {
    onChangeRef.current = onChange
  })
  const closePicker = useCallback(() => setIsOpen(false), [])
  const handleValueChange = useCallback((event, date) => {
    if (IS_DIALOG) setIsOpen(false)
    onChangeRef.current(formatIsoDate(date))
  }, [])

  return (
    <View>
      <ButtonField
        {...fieldProps}
        icon={isOpen ? 'chevron-up' : 'calendar-outline'}
        text={value ? formatter.formatDate(value) : undefined}
        onPress={togglePicker}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          display={IS_DIALOG ? 'default' : 'spinner'}
          locale={i18n.language}
          themeVariant="light"
          value={parseISO(pickerDate)}
          minimumDate={minimumDate && parseISO(minimumDate)}
          maximumDate={maximumDate && parseISO(maximumDate)}
          onValueChange={handleValueChange}
          onDismiss={closePicker}
          style={styles.picker}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
})
