import { useTranslation } from 'react-i18next'

import { useServices } from '@/hooks/useServices'
import { useZoneMutation } from '@/hooks/useZoneMutation'

/** A mutation that fetches a CSV file in the app's language and opens the share sheet with it. */
export function useShareServerCsv(requestCsv) {
  const { i18n } = useTranslation()
  const { sharing } = useServices()

  async function fetchAndShareCsv(params) {
    const { fileName, content } = await requestCsv({ ...params, language: i18n.language })
    await sharing.shareTextFile({ fileName, text: content, mimeType: 'text/csv' })
  }

  return useZoneMutation(fetchAndShareCsv)
}
