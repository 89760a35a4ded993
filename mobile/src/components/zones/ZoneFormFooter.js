import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '@/api/errors'
import { Button, Notice } from '@/components/common'

/** The submit button, below the first error: the invalid field itself may be out of view. */
export function ZoneFormFooter({ control, mutation, ...buttonProps }) {
  const { t } = useTranslation()
  const { errors } = useFormState({ control })
  const [fieldError] = Object.values(errors)
  const message = fieldError
    ? t(fieldError.message)
    : mutation.error && getErrorMessage(mutation.error, t)
  return (
    <>
      {message && <Notice tone="red">{message}</Notice>}
      <Button loading={mutation.isPending} {...buttonProps} />
    </>
  )
}
