import { useTranslation } from 'react-i18next'

import {
  Badge,
  BadgeRow,
  CardHeader,
  EmptyState,
  ListRow,
  QueryList,
  Text,
} from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { usePermissions } from '@/hooks/usePermissions'
import { LANGUAGE_NAMES } from '@/locales'

const PERIOD_ICONS = {
  month: 'calendar-month-outline',
  quarter: 'chart-pie-outline',
  year: 'file-chart-outline',
}

function ReportBadges({ report }) {
  const { t, i18n } = useTranslation()
  const badges = [
    report.language !== i18n.language && { label: LANGUAGE_NAMES[report.language] },
    report.isProvisional && { label: t('reports.provisional'), tone: 'blue' },
    report.hasDataChanged && { label: t('reports.dataChanged'), tone: 'amber' },
  ].filter(Boolean)

  if (badges.length === 0) return null
  return (
    <BadgeRow>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </BadgeRow>
  )
}

function ReportRow({ report, isSelected, onPress }) {
  const { t } = useTranslation()
  const { formatDateTime, formatPeriod } = useFormatter()
  return (
    <ListRow
      icon={PERIOD_ICONS[report.periodType]}
      title={t('reports.title', { period: formatPeriod(report.periodKey) })}
      subtitle={
        <>
          <Text variant="caption">
            {t('reports.edition', {
              version: report.version,
              date: formatDateTime(report.createdAt),
            })}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {report.createdBy}
          </Text>
          <ReportBadges report={report} />
        </>
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  )
}

/** The past reports that `query` loads, under `header`. */
export function ReportList({ query, header, selectedId, onSelect }) {
  const { t } = useTranslation()
  const { canCreateReports } = usePermissions()
  const emptyState = (
    <EmptyState
      icon="file-chart-outline"
      title={t('reports.emptyTitle')}
      message={t(canCreateReports ? 'reports.emptyForAuthor' : 'reports.emptyForReader')}
    />
  )

  return (
    <QueryList
      query={query}
      renderItem={({ item }) => (
        <ReportRow
          report={item}
          isSelected={item.id === selectedId}
          onPress={() => onSelect(item)}
        />
      )}
      header={header}
      cardHeader={
        <CardHeader
          title={t('reports.pastReports')}
          caption={t('reports.count', { count: query.data?.totalCount ?? 0 })}
        />
      }
      empty={emptyState}
    />
  )
}
