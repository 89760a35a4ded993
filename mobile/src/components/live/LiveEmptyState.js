import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { usePermissions } from '@/hooks/usePermissions'

import { SourcesCard } from './SourcesCard'

export function LiveEmptyState({ summary, isToday, onSelectDate }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const { canManageZone } = usePermissions()
  const { latestDataDate, sources } = summary
  const hasUncountedRecords = sources.some(({ totals }) => totals.goodsValue.value !== null)
  const advice = t(canManageZone ? 'live.empty.stewardMessage' : 'live.empty.memberMessage')
  const [action, secondaryAction] = [
    canManageZone && {
      label: t('live.empty.openImport'),
      onPress: () => router.navigate('/imports'),
    },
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
