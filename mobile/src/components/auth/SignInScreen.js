import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '@/api/errors'
import { Notice, SegmentedControl } from '@/components/common'
import { useSessionStore } from '@/stores/sessionStore'

import { BrandedPage } from './BrandedPage'
import { LanguageSwitch } from './LanguageSwitch'
import { CodeSignInForm, PasswordSignInForm } from './SignInForms'

export function SignInScreen() {
  const { t } = useTranslation()
  const signOutError = useSessionStore((state) => state.signOutError)
  const [method, setMethod] = useState('password')
  // Both methods share one form, so that the address is kept when the user switches.
  const form = useForm({ defaultValues: { email: '', password: '' } })

  function changeMethod(newMethod) {
    form.clearErrors()
    setMethod(newMethod)
  }

  return (
    <BrandedPage footer={<LanguageSwitch />}>
      {signOutError && <Notice tone="amber">{getErrorMessage(signOutError, t)}</Notice>}
      <SegmentedControl
        options={[
          { value: 'password', label: t('auth.password') },
          { value: 'code', label: t('auth.oneTimeCode') },
        ]}
        value={method}
        onChange={changeMethod}
      />
      {method === 'password' ? <PasswordSignInForm form={form} /> : <CodeSignInForm form={form} />}
    </BrandedPage>
  )
}
