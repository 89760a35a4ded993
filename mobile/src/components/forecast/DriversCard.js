import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Card, Icon, ProgressBar, Row, Stack, Text } from '@/components/common'
import { colors, seriesColors, spacing } from '@/theme'

const DIRECTION_ICONS = {
  positive: 'trending-up',
  negative: 'trending-down',
  mixed: 'swap-vertical',
}

function DriverRow({ driver }) {
  const { t, i18n } = useTranslation()
  const { kind, label, leadMonths, relativeSize } = driver
  const direction = driver.direction ?? 'mixed'

  return (
    <Stack accessible gap={spacing.xs}>
      <Row>
        <Text variant="smallStrong" style={styles.fill}>
          {label?.[i18n.language] ?? t(`forecast.drivers.kind.${kind}`)}
        </Text>
        {leadMonths !== null && (
          <Text variant="small" color={colors.muted}>
            {leadMonths === 0
              ? t('forecast.drivers.sameMonth')
              : t('forecast.drivers.lead', { count: leadMonths })}
          </Text>
        )}
      </Row>
      <ProgressBar fraction={relativeSize} color={seriesColors.forecast} />
      <Row gap={spacing.xs}>
        <Icon name={DIRECTION_ICONS[direction]} size={14} />
        <Text variant="caption" style={styles.fill}>
          {t(`forecast.drivers.direction.${direction}`)}
        </Text>
      </Row>
    </Stack>
  )
}

export function DriversCard({ drivers }) {
  const { t } = useTranslation()
  const hasIndividualDriver = drivers.some(({ kind }) => kind !== 'commonFactors')

  return (
    <Card title={t('forecast.drivers.title')}>
      {drivers.map((driver) => (
        <DriverRow key={`${driver.kind}:${driver.seriesCode}`} driver={driver} />
      ))}
      {hasIndividualDriver ? (
        <Text variant="caption">{t('forecast.drivers.caveat')}</Text>
      ) : (
        <Text variant="small">{t('forecast.drivers.none')}</Text>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
