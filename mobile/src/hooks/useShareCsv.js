import { useTranslation } from 'react-i18next'

import { useToast } from '@/components/common'
import { buildCsv } from '@/utils/csv'

import { useServices } from './useServices'

/** Returns `shareCsv(fileName, rows)`, which opens the share sheet and reports a failure. */
export function useShareCsv() {
  const { t } = useTranslation()
  const { sharing } = useServices()
  const showToast = useToast()

  return async function shareCsv(fileName, rows) {
    const text = buildCsv(rows)
    try {
      await sharing.shareTextFile({ fileName, text, mimeType: 'text/csv' })
    } catch {
      showToast(t('ui.shareFailed'))
    }
  }
}
