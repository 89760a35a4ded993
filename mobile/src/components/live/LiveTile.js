import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Badge, BadgeRow, ChangeBadge, ProgressBar, Row, StatTile, Text } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { useIsShortWindow } from '@/hooks/useIsShortWindow'
import { colors, seriesColors } from '@/theme'
import { DIRECTIONS } from '@/utils/dimensions'

const MUTED_DIRECTION_COLORS = { import: seriesColors.comparison, export: colors.border }

function DirectionSplitBar({ importSharePercent, isMuted }) {
  const barColors = isMuted || importSharePercent === null ? MUTED_DIRECTION_COLORS : seriesColors
  return (
    <ProgressBar
      fraction={Number(importSharePercent) / 100}
      color={barColors.import}
      style={[styles.splitBar, { backgroundColor: barColors.export }]}
    />
  )
}

/** In a short window the tile is compact, which leaves room for the chart that it selects. */
export function LiveTile({ tile, isStale, isSelected, onPress }) {
  const { t } = useTranslation()
  const { formatMetric, formatCompactNumber } = useFormatter()
  const isCompact = useIsShortWindow()
  const change = (
    <ChangeBadge
      percent={tile.changePercent}
      isPlain={isCompact}
      isMuted={isStale}
      style={styles.plainChange}
    />
  )
  const staleBadge = isStale && <Badge tone="amber" label={t('terms.stale')} />

  return (
    <StatTile
      label={t(`terms.metric.${tile.metric}`)}
      labelAccessory={isCompact && change}
      value={formatMetric(tile.metric, tile.value)}
      isSelected={isSelected}
      isMuted={isStale}
      accessibilityHint={t('live.tileHint')}
      onPress={onPress}
    >
      {isCompact ? (
        staleBadge
      ) : (
        <>
          <BadgeRow>
            {change}
            {staleBadge}
          </BadgeRow>
          <DirectionSplitBar importSharePercent={tile.importSharePercent} isMuted={isStale} />
        </>
      )}
      <View>
        {DIRECTIONS.map((direction) => (
          <Row key={direction} isSpread>
            <Text variant="caption">{t(`terms.direction.${direction}`)}</Text>
            <Text variant="smallStrong" isTabular color={isStale ? colors.muted : colors.text}>
              {formatCompactNumber(tile[`${direction}Value`])}
            </Text>
          </Row>
        ))}
      </View>
    </StatTile>
  )
}

const styles = StyleSheet.create({
  plainChange: { fontSize: 11 },
  splitBar: { height: 4 },
})
