import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, Keyboard, StyleSheet } from 'react-native'

import { colors, spacing } from '@/theme'

import { Divider } from './Card'
import { ChoiceRow } from './ChoiceRow'
import { controlStyle, Field } from './Field'
import { Icon } from './Icon'
import { SearchField } from './SearchField'
import { Sheet } from './Sheet'
import { Text } from './Text'
import { Touchable } from './Touchable'

function filterOptions(options, keyword) {
  const normalizedKeyword = keyword.trim().toLowerCase()
  return options.filter(({ value, label, description }) =>
    [value, label, description].join(' ').toLowerCase().includes(normalizedKeyword),
  )
}

function moveSelectionFirst(options, value) {
  const isSelected = (option) => option.value === value
  return [...options.filter(isSelected), ...options.filter((option) => !isSelected(option))]
}

function SearchableOptions({ options, value, onSelect }) {
  const { t } = useTranslation()
  const [keyword, setKeyword] = useState('')
  return (
    <>
      <SearchField value={keyword} onChangeText={setKeyword} placeholder={t('ui.search')} />
      <FlatList
        data={moveSelectionFirst(filterOptions(options, keyword), value)}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color={colors.muted} align="center" style={styles.noMatches}>
            {t('ui.noMatches')}
          </Text>
        }
        renderItem={({ item }) => (
          <ChoiceRow
            type="radio"
            label={item.label}
            description={item.description}
            isChecked={item.value === value}
            onPress={() => onSelect(item.value)}
          />
        )}
      />
    </>
  )
}

/** A field that looks like an input and opens a picker. */
export function ButtonField({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  error,
  hint,
  onPress,
  disabled,
}) {
  function handlePress() {
    Keyboard.dismiss()
    onPress()
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        onPress={handlePress}
        disabled={disabled}
        style={[controlStyle, styles.button, error && styles.invalid]}
      >
        <Text color={text ? colors.text : colors.muted} numberOfLines={1}>
          {text ?? placeholder}
        </Text>
        <Icon name={icon} />
      </Touchable>
    </Field>
  )
}

export function SelectField({ label, options, value, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false)

  function handleSelect(selectedValue) {
    setIsOpen(false)
    onChange(selectedValue)
  }

  return (
    <>
      <ButtonField
        {...fieldProps}
        label={label}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)} isScrollable={false}>
        <SearchableOptions options={options} value={value} onSelect={handleSelect} />
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
  },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
  noMatches: { padding: spacing.xl },
})
