import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '@/api/errors'
import { useToast } from '@/components/common'
import { useServices } from '@/hooks/useServices'
import { useZoneMutation } from '@/hooks/useZoneMutation'

/** A mutation that fetches a CSV file in the app's language and opens the share sheet with it. */
export function useShareServerCsv(requestCsv) {
  const { t, i18n } = useTranslation()
  const { sharing } = useServices()
  const showToast = useToast()

  async function fetchAndShareCsv(params) {
    const { fileName, content } = await requestCsv({ ...params, language: i18n.language })
    await sharing.shareTextFile({ fileName, text: content, mimeType: 'text/csv' })
  }

  return useZoneMutation(fetchAndShareCsv, {
    onError: (error) => showToast(getErrorMessage(error, t)),
  })
}
