import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Chart } from '@/components/charts'
import { useLayoutSize } from '@/hooks/useLayoutSize'
import { DIRECTIONS } from '@/utils/dimensions'

import { DirectionLegend } from './DirectionLegend'
import { DIRECTION_COLORS, Panel, PanelMessage } from './Panel'
import { useBigScreenSizes } from './useBigScreenSizes'

const INITIAL_CHART_SIZE = { height: 80 }

export function TrendPanel({ trend }) {
  const { t } = useTranslation()
  const { fontSizes } = useBigScreenSizes()
  const [{ height }, handleLayout] = useLayoutSize(INITIAL_CHART_SIZE)
  const directionSeries = DIRECTIONS.map((direction) => ({
    type: direction === 'import' ? 'area' : 'line',
    key: `${direction}Value`,
    label: t(`terms.direction.${direction}`),
    color: DIRECTION_COLORS[direction],
  }))

  return (
    <Panel title={t('bigScreen.trend')} accessory={<DirectionLegend />}>
      {trend.every(({ value }) => value === null) ? (
        <PanelMessage>{t('bigScreen.noRecords')}</PanelMessage>
      ) : (
        <View onLayout={handleLayout} style={styles.chart}>
          <Chart
            isDark
            hasLegend={false}
            label={t('bigScreen.trend')}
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
