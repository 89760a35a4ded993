import { useState } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { TextInput } from 'react-native-paper'

import { colors, radii, spacing, typography } from '@/theme'

import { Field } from './Field'

const PASSWORD_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false }

function TextField({ label, error, hint, isPassword = false, multiline, style, ...inputProps }) {
  const { t } = useTranslation()
  const [isRevealed, setIsRevealed] = useState(false)

  const revealButton = (
    <TextInput.Icon
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      accessibilityLabel={isRevealed ? t('ui.hidePassword') : t('ui.showPassword')}
      forceTextInputFocus={false}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  )

  return (
    <Field label={label} error={error} hint={hint}>
      <TextInput
        mode="outlined"
        accessibilityLabel={label}
        error={Boolean(error)}
        multiline={multiline}
        secureTextEntry={isPassword && !isRevealed}
        right={isPassword ? revealButton : undefined}
        outlineStyle={styles.outline}
        contentStyle={multiline && styles.multilineContent}
        style={[styles.input, multiline ? styles.multiline : styles.singleLine, style]}
        {...(isPassword && PASSWORD_INPUT_PROPS)}
        {...inputProps}
      />
    </Field>
  )
}

/** A TextField bound to react-hook-form. An error message is a locale key or translated text. */
export function FormTextField({ control, name, rules, ...textFieldProps }) {
  const { t } = useTranslation()
  return (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({ field, fieldState: { error } }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={error?.message && t(error.message, { nsSeparator: false })}
          {...textFieldProps}
        />
      )}
    />
  )
}

const styles = StyleSheet.create({
  input: { backgroundColor: colors.surface, fontSize: typography.body.fontSize },
  singleLine: { height: 48 },
  multiline: { minHeight: 96 },
  multilineContent: { paddingTop: spacing.md, paddingBottom: spacing.md },
  outline: { borderRadius: radii.control },
})
