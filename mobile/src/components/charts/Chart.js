import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { useFormatter } from '@/hooks/useFormatter'
import { useLayoutSize } from '@/hooks/useLayoutSize'

import { ChartLegend } from './ChartLegend'
import { ChartOverlay } from './ChartOverlay'
import { ChartPlot } from './ChartPlot'
import { AXIS_FONT_SIZE, computeChartLayout } from './geometry/layout'
import { getLegendItems } from './geometry/series'
import { DARK_PALETTE, LIGHT_PALETTE } from './palettes'

const INITIAL_SIZE = { width: 280 }
const MAX_FONT_SCALE = 1.3

/**
 * Bars, lines and bands over one x axis, with a legend and a tooltip of exact values.
 * @param {object} props
 * @param {string} props.label Accessibility label.
 * @param {import('./geometry/series').ChartPoint[]} props.points
 * @param {import('./geometry/series').ChartSeries[]} props.series
 * @param {string} [props.metric] Selects the unit. Without it, values are plain numbers.
 * @param {boolean} [props.hasUnit] False when the surrounding card names the unit.
 * @param {number} [props.dividerIndex] Index of the point with a vertical dotted line.
 * @param {{label: string, onPress: Function}} [props.action] Tooltip button; receives the point.
 */
export function Chart({
  label,
  points,
  series,
  metric,
  height = 200,
  fontSize,
  dividerIndex,
  hasZeroBaseline,
  hasUnit,
  hasLegend = true,
  isDark = false,
  action,
}) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { fontScale } = useWindowDimensions()
  const [{ width }, handleLayout] = useLayoutSize(INITIAL_SIZE)

  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE
  const layout = computeChartLayout({
    points,
    series,
    metric,
    width,
    height,
    formatter,
    hasZeroBaseline,
    hasUnit,
    fontSize: fontSize ?? AXIS_FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE),
  })
  const chart = { layout, points, series, palette }

  return (
    <View onLayout={handleLayout}>
      <ChartPlot {...chart} dividerIndex={dividerIndex} />
      {hasLegend && (
        <ChartLegend
          items={getLegendItems(points, series, t('ui.chart.unfinished'))}
          palette={palette}
        />
      )}
      <ChartOverlay
        {...chart}
        label={label}
        metric={metric}
        formatter={formatter}
        action={action}
      />
    </View>
  )
}
