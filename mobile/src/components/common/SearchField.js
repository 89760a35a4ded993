import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput } from 'react-native'

import { colors, typography } from '@/theme'

import { controlStyle } from './Field'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Row } from './Layout'

export function SearchField({ value, onChangeText, placeholder, ...inputProps }) {
  const { t } = useTranslation()
  return (
    <Row style={[controlStyle, styles.field]}>
      <Icon name="magnify" size={22} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label={t('ui.clearSearch')}
          color={colors.muted}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </Row>
  )
}

const styles = StyleSheet.create({
  field: { paddingRight: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
})
