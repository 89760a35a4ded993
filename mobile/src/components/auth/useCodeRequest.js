import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { requestCode } from '@/api/auth'

/** `mutate(email)` has a one-time code mailed in the app's language. */
export function useCodeRequest(onSuccess) {
  const { i18n } = useTranslation()
  return useMutation({
    mutationFn: (email) => requestCode({ email, language: i18n.language }),
    onSuccess,
  })
}
