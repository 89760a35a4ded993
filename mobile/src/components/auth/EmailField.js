import { useTranslation } from 'react-i18next'

import { FormTextField } from '@/components/common'

const MAX_EMAIL_LENGTH = 254

// Keyboards append a space to a suggestion. The server trims it.
const EMAIL_RULES = {
  required: 'auth.emailInvalid',
  pattern: { value: /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/, message: 'auth.emailInvalid' },
}

/** The `email` field of a react-hook-form form. */
export function EmailField(fieldProps) {
  const { t } = useTranslation()
  return (
    <FormTextField
      name="email"
      rules={EMAIL_RULES}
      label={t('auth.email')}
      placeholder="name@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_EMAIL_LENGTH}
      {...fieldProps}
    />
  )
}
