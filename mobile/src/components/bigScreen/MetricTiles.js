import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { ChangeBadge, Row, Touchable } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'

import { DirectionLegend } from './DirectionLegend'
import { Panel, PanelFigure, PanelText } from './Panel'
import { useBigScreenSizes } from './useBigScreenSizes'

function MetricTile({ tile, dayLabel, isStale }) {
  const { t } = useTranslation()
  const { formatMetric, formatExactMetric } = useFormatter()
  const { isPortrait, fontSizes } = useBigScreenSizes()
  const [isExact, setIsExact] = useState(false)
  const { metric, value } = tile

  return (
    <Touchable
      onPress={() => setIsExact(!isExact)}
      accessibilityHint={t('ui.showExactValue')}
      style={[styles.tile, { flexBasis: isPortrait ? '40%' : '20%' }]}
    >
      <Panel
        title={t('bigScreen.tileTitle', { metric: t(`terms.metric.${metric}`), day: dayLabel })}
      >
        <Row gap={2}>
          <View style={styles.figure}>
            <PanelFigure size="figure" isStale={isStale}>
              {isExact ? formatExactMetric(metric, value) : formatMetric(metric, value)}
            </PanelFigure>
          </View>
          <ChangeBadge
            isPlain
            isDark
            isMuted={isStale}
            percent={tile.changePercent}
            style={{ fontSize: fontSizes.body, lineHeight: fontSizes.title }}
          />
        </Row>
        {value === null ? (
          <PanelText>{t('live.noSourceRecords')}</PanelText>
        ) : (
          <DirectionLegend values={tile} />
        )}
      </Panel>
    </Touchable>
  )
}

export function MetricTiles({ tiles, ...tileProps }) {
  const { gap } = useBigScreenSizes()
  return (
    <View style={[styles.tiles, { gap }]}>
      {tiles.map((tile) => (
        <MetricTile key={tile.metric} tile={tile} {...tileProps} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { flexGrow: 1, flexDirection: 'row' },
  figure: { flex: 1 },
})
