import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Chart } from '@/components/charts'
import { Icon, Row } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { useLayoutSize } from '@/hooks/useLayoutSize'
import { DIRECTIONS } from '@/utils/dimensions'

import { DirectionLegend } from './DirectionLegend'
import { DIRECTION_COLORS, Panel, PanelMessage, PanelText } from './Panel'
import { useBigScreenSizes } from './useBigScreenSizes'

const INITIAL_CHART_SIZE = { height: 80 }

function TrendLegend() {
  const { t } = useTranslation()
  const { gap, fontSizes } = useBigScreenSizes()
  return (
    <Row gap={gap}>
      <DirectionLegend />
      <Row gap={gap / 2}>
        <Icon name="circle-outline" size={fontSizes.caption} color={DIRECTION_COLORS.import} />
        <PanelText>{t('ui.chart.unfinished')}</PanelText>
      </Row>
    </Row>
  )
}

export function TrendPanel({ trend }) {
  const { t } = useTranslation()
  const { fontSizes } = useBigScreenSizes()
  const title = t('bigScreen.trend', { unit: useFormatter().getMetricUnit('goodsValue') })
  const [{ height }, handleLayout] = useLayoutSize(INITIAL_CHART_SIZE)
  const directionSeries = DIRECTIONS.map((direction) => ({
    type: direction === 'import' ? 'area' : 'line',
    key: `${direction}Value`,
    label: t(`terms.direction.${direction}`),
    color: DIRECTION_COLORS[direction],
  }))

  return (
    <Panel title={title} accessory={<TrendLegend />}>
      {trend.every(({ value }) => value === null) ? (
        <PanelMessage>{t('bigScreen.noRecords')}</PanelMessage>
      ) : (
        <View onLayout={handleLayout} style={styles.chart}>
          <Chart
            isDark
            hasLegend={false}
            hasUnit={false}
            label={title}
            metric="goodsValue"
            height={height}
            fontSize={fontSizes.caption}
            points={trend}
            series={[
              ...directionSeries,
              { type: 'tooltip', key: 'value', label: t('terms.total') },
            ]}
          />
        </View>
      )}
    </Panel>
  )
}

const styles = StyleSheet.create({
  chart: { flex: 1 },
})
