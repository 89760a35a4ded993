import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { useImportAction } from '@/hooks/useImportAction'

import { SourcesCard } from './SourcesCard'

export function LiveEmptyState({ summary, isToday, onSelectDate }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const importAction = useImportAction()
  const { latestDataDate, sources } = summary
  const hasUncountedRecords = sources.some(({ totals }) => totals.goodsValue.value !== null)
  const advice = t(importAction ? 'live.empty.stewardMessage' : 'live.empty.memberMessage')
  const [action, secondaryAction] = [
    importAction,
    latestDataDate && {
      label: t('live.empty.showLatestDay', { date: formatDate(latestDataDate) }),
      onPress: () => onSelectDate(latestDataDate),
    },
  ].filter(Boolean)

  return (
    <>
      <EmptyState
        icon="pulse"
        title={t(isToday ? 'live.empty.todayTitle' : 'live.empty.pastTitle')}
        message={hasUncountedRecords ? t('live.empty.uncountedMessage') : advice}
        action={action}
        secondaryAction={secondaryAction}
      />
      {hasUncountedRecords && <SourcesCard sources={sources} metric="goodsValue" />}
    </>
  )
}
