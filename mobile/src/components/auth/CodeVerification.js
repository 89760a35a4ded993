import { useMutation } from '@tanstack/react-query'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { OtpInput } from 'react-native-otp-entry'

import { verifyCode } from '@/api/auth'
import { getErrorMessage } from '@/api/errors'
import { Button, Field, Row, Text, useToast } from '@/components/common'
import { colors, radii, typography } from '@/theme'

import { useCodeRequest } from './useCodeRequest'

const CODE_LENGTH = 6

/** Takes the code that was mailed to `email`, and passes the new tokens to `onVerified`. */
export function CodeVerification({ email, onVerified, cancelLabel, onCancel }) {
  const { t } = useTranslation()
  const showToast = useToast()
  const inputRef = useRef(null)
  const verification = useMutation({
    mutationFn: async (code) => onVerified(await verifyCode({ email, code })),
    onError: () => inputRef.current?.clear(),
  })
  const codeRequest = useCodeRequest(() => showToast(t('auth.codeResent')))
  const error = verification.error ?? codeRequest.error

  function submitCode(code) {
    codeRequest.reset()
    verification.mutate(code)
  }

  function resendCode() {
    verification.reset()
    codeRequest.mutate(email)
  }

  return (
    <>
      <Text variant="small" color={colors.muted}>
        {t('auth.codeSent', { email })}
      </Text>
      <Field
        label={t('auth.code')}
        error={error && getErrorMessage(error, t)}
        hint={verification.isPending ? t('auth.checkingCode') : t('auth.codeHint')}
      >
        <OtpInput
          ref={inputRef}
          type="numeric"
          numberOfDigits={CODE_LENGTH}
          hideStick
          focusColor={error ? colors.danger : colors.primary}
          onFilled={submitCode}
          textInputProps={{ accessibilityLabel: t('auth.code') }}
          theme={{
            containerStyle: styles.digits,
            pinCodeContainerStyle: styles.digit,
            focusedPinCodeContainerStyle: styles.focusedDigit,
            pinCodeTextStyle: styles.digitText,
          }}
        />
      </Field>
      <Row isSpread isWrapping>
        <Button variant="text" label={cancelLabel} onPress={onCancel} />
        <Button
          variant="text"
          label={t('auth.resendCode')}
          loading={codeRequest.isPending}
          disabled={verification.isPending}
          onPress={resendCode}
        />
      </Row>
    </>
  )
}

const styles = StyleSheet.create({
  digits: { gap: 6, maxWidth: 380 },
  digit: { flex: 1, height: 52, borderColor: colors.controlBorder, borderRadius: radii.control },
  focusedDigit: { borderWidth: 2 },
  digitText: { ...typography.title, color: colors.text },
})
