import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { verifyPassword } from '@/api/auth'
import { getErrorMessage } from '@/api/errors'
import { Button, FormTextField, Text } from '@/components/common'
import { signIn } from '@/services/session'

import { CodeVerification } from './CodeVerification'
import { EmailField } from './EmailField'
import { useCodeRequest } from './useCodeRequest'

export function PasswordSignInForm({ form }) {
  const { t } = useTranslation()
  const mutation = useMutation({
    mutationFn: async (credentials) => signIn(await verifyPassword(credentials)),
    onError: (error) => form.setError('password', { message: getErrorMessage(error, t) }),
  })
  const submitForm = form.handleSubmit((credentials) => mutation.mutate(credentials))

  return (
    <>
      <EmailField
        control={form.control}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        rules={{ required: 'auth.passwordRequired' }}
        label={t('auth.password')}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button label={t('auth.signIn')} loading={mutation.isPending} onPress={submitForm} />
      <Text variant="caption" align="center">
        {t('auth.passwordHelp')}
      </Text>
    </>
  )
}

export function CodeSignInForm({ form }) {
  const { t } = useTranslation()
  const codeRequest = useCodeRequest()
  const submitForm = form.handleSubmit(({ email }) =>
    codeRequest.mutate(email.trim(), {
      onError: (error) => form.setError('email', { message: getErrorMessage(error, t) }),
    }),
  )

  if (codeRequest.isSuccess) {
    return (
      <CodeVerification
        email={codeRequest.variables}
        onVerified={signIn}
        cancelLabel={t('auth.changeEmail')}
        onCancel={codeRequest.reset}
      />
    )
  }
  return (
    <>
      <EmailField
        control={form.control}
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Button label={t('auth.sendCode')} loading={codeRequest.isPending} onPress={submitForm} />
      <Text variant="caption" align="center">
        {t('auth.codeHelp')}
      </Text>
    </>
  )
}
