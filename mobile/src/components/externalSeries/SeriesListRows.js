import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Badge, Icon, IconDisc, ListRow, Stack, Text, Touchable } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { colors, spacing } from '@/theme'

const KIND_ICONS = {
  imported: 'database-import-outline',
  economic: 'bank-outline',
  calendar: 'calendar-month-outline',
}

export function ProviderRow({ group, onPress }) {
  const { t, i18n } = useTranslation()
  const { formatDate } = useFormatter()
  return (
    <Touchable aria-expanded={group.isExpanded} onPress={onPress} style={styles.providerRow}>
      <IconDisc icon={KIND_ICONS[group.kind]} />
      <Stack gap={2} style={styles.providerText}>
        <Text variant="cardTitle">
          {group.provider?.[i18n.language] ?? t('externalSeries.ownSeries')}
        </Text>
        <Text variant="caption">
          {t('externalSeries.groupSummary', {
            count: group.seriesCount,
            date: formatDate(group.lastSyncedAt),
          })}
        </Text>
      </Stack>
      <Icon name={group.isExpanded ? 'chevron-up' : 'chevron-down'} />
    </Touchable>
  )
}

export function SeriesRow({ series, isSelected, onPress }) {
  const { t, i18n } = useTranslation()
  const { formatPeriod } = useFormatter()
  const { isUsed, dropReason } = series
  return (
    <ListRow
      title={series.label[i18n.language]}
      subtitle={t('externalSeries.coverage', {
        count: series.monthsCount,
        lastMonth: formatPeriod(series.lastMonth),
      })}
      trailing={
        isUsed !== null && (
          <Badge
            tone={isUsed ? 'green' : 'amber'}
            label={t(`externalSeries.usage.${dropReason ?? 'used'}.badge`)}
          />
        )
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  )
}

const styles = StyleSheet.create({
  providerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: colors.titleStrip,
  },
  providerText: { flex: 1 },
})
