import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { updatePassword } from '@/api/auth'
import { getErrorMessage } from '@/api/errors'
import { Button, FormTextField, useToast } from '@/components/common'
import { useIsOnline } from '@/hooks/useIsOnline'
import { setTokens, updateProfile } from '@/stores/sessionStore'

import { CodeVerification } from './CodeVerification'
import { useCodeRequest } from './useCodeRequest'

const NEW_PASSWORD_RULES = {
  required: 'auth.passwordLength',
  minLength: { value: 8, message: 'auth.passwordLength' },
  maxLength: { value: 128, message: 'auth.passwordLength' },
}

/** Sets a password. The server requires the current one, or a recently verified one-time code. */
export function PasswordForm({ profile, onSaved }) {
  const { t } = useTranslation()
  const showToast = useToast()
  const isOnline = useIsOnline()
  const [isCodeVerified, setIsCodeVerified] = useState(false)
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } })
  const codeRequest = useCodeRequest()
  const mutation = useMutation({
    mutationFn: updatePassword,
    onSuccess: handleSaved,
    onError: showError,
  })
  const needsCurrentPassword = profile.hasPassword && !isCodeVerified
  const canUseCode = needsCurrentPassword || mutation.error?.code === 'verification_required'
  const submitForm = form.handleSubmit(({ currentPassword, newPassword }) =>
    mutation.mutate(needsCurrentPassword ? { currentPassword, newPassword } : { newPassword }),
  )

  function showError(error) {
    const fieldName = error.code === 'wrong_current_password' ? 'currentPassword' : 'newPassword'
    form.setError(fieldName, { message: getErrorMessage(error, t) })
  }

  function handleSaved(tokens) {
    setTokens(tokens)
    updateProfile({ hasPassword: true })
    setIsCodeVerified(false)
    form.reset()
    showToast(t('auth.passwordSaved'))
    onSaved?.()
  }

  function handleCodeVerified(tokens) {
    setTokens(tokens)
    setIsCodeVerified(true)
    form.clearErrors()
    mutation.reset()
    codeRequest.reset()
  }

  if (codeRequest.isSuccess) {
    return (
      <CodeVerification
        email={profile.email}
        onVerified={handleCodeVerified}
        cancelLabel={t('ui.cancel')}
        onCancel={codeRequest.reset}
      />
    )
  }
  return (
    <>
      {needsCurrentPassword && (
        <FormTextField
          control={form.control}
          name="currentPassword"
          rules={{ required: 'auth.passwordRequired' }}
          label={t('auth.currentPassword')}
          isPassword
          autoComplete="current-password"
        />
      )}
      <FormTextField
        control={form.control}
        name="newPassword"
        rules={NEW_PASSWORD_RULES}
        label={t('auth.newPassword')}
        hint={t('auth.passwordLength')}
        isPassword
        autoComplete="new-password"
      />
      <Button
        label={t('auth.savePassword')}
        loading={mutation.isPending}
        disabled={!isOnline}
        onPress={submitForm}
      />
      {canUseCode && (
        <Button
          variant="text"
          label={t('auth.verifyByCode')}
          loading={codeRequest.isPending}
          disabled={!isOnline}
          onPress={() => codeRequest.mutate(profile.email, { onError: showError })}
        />
      )}
    </>
  )
}
