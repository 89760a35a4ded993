import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '@/api/errors'
import { EmptyState, Notice } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { useImportAction } from '@/hooks/useImportAction'

export function GenerationError({ error }) {
  const { t } = useTranslation()
  const { formatPeriod } = useFormatter()
  const importAction = useImportAction()

  if (error.code !== 'no_data_for_period') {
    return (
      <Notice tone="red" title={t('reports.generationFailed')}>
        {getErrorMessage(error, t)}
      </Notice>
    )
  }
  return (
    <EmptyState
      icon="calendar-remove-outline"
      tone="amber"
      title={getErrorMessage(error, t)}
      message={t('reports.noDataDetail', { period: formatPeriod(error.details.periodKey) })}
      action={importAction}
    />
  )
}
