import { memo } from 'react'
import isEqual from 'react-fast-compare'
import { StyleSheet } from 'react-native'

import { buildAxisShapes } from './geometry/axisShapes'
import { buildSeriesShapes } from './geometry/seriesShapes'
import { GrowingView } from './GrowingView'
import { ShapeCanvas } from './ShapeCanvas'

/** Props are compared by value, so equal data is not drawn again. */
export const ChartPlot = memo(function ChartPlot(chart) {
  const { width, height, plot } = chart.layout
  const transformOrigin = `50% ${Math.round(plot.bottom)}px`
  return (
    <>
      <ShapeCanvas shapes={buildAxisShapes(chart)} width={width} height={height} />
      <GrowingView transformName="scaleY" style={[StyleSheet.absoluteFill, { transformOrigin }]}>
        <ShapeCanvas shapes={buildSeriesShapes(chart)} width={width} height={height} />
      </GrowingView>
    </>
  )
}, isEqual)
