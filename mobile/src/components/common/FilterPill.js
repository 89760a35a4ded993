import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme'

import { Button } from './Button'
import { Icon } from './Icon'
import { Row } from './Layout'
import { Notice } from './Notice'
import { OptionPicker } from './OptionPicker'
import { Sheet } from './Sheet'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** A row of pills that scrolls to the screen's edges. */
export function FilterBar({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  )
}

export function Pill({ label, text, onPress }) {
  return (
    <Touchable aria-label={label} aria-valuetext={text} onPress={onPress} style={styles.touchArea}>
      <Row gap={0} style={styles.pill}>
        <Text variant="smallStrong" numberOfLines={1} style={styles.text}>
          {text}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Row>
    </Touchable>
  )
}

/** Holds the picker's draft value, so that turning the wheel sends no request before Done. */
function FilterSheet({ label, options, value, onChange, onClose, children }) {
  const { t } = useTranslation()
  const [pickedValue, setPickedValue] = useState()
  // The options can change while the sheet is open.
  const draftValue = options.some((option) => option.value === pickedValue) ? pickedValue : value
  const disabledReason = options.find((option) => option.value === draftValue)?.disabledReason

  function applyDraftValue() {
    onClose()
    if (draftValue !== value) onChange(draftValue)
  }

  return (
    <Sheet
      visible
      title={label}
      onClose={onClose}
      footer={
        <Button label={t('ui.done')} disabled={Boolean(disabledReason)} onPress={applyDraftValue} />
      }
    >
      {children}
      <OptionPicker label={label} options={options} value={draftValue} onChange={setPickedValue} />
      {disabledReason ? <Notice tone="amber">{disabledReason}</Notice> : null}
    </Sheet>
  )
}

/** `children` are shown in the sheet, above the picker. */
export function FilterPill({ label, options, value, onChange, children }) {
  const [isOpen, setIsOpen] = useState(false)
  const selectedOption = options.find((option) => option.value === value)
  return (
    <>
      <Pill label={label} text={selectedOption?.label ?? label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <FilterSheet
          label={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        >
          {children}
        </FilterSheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  barContent: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.lg },
  text: { fontWeight: '600' },
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    paddingLeft: 9,
    paddingRight: 3,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
})
