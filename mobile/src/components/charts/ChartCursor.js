import { StyleSheet, View } from 'react-native'

import { isMissing } from '@/utils/numberFormat'

import { createYScale } from './geometry/layout'

const MARKER_SIZE = 12
const MARKED_SERIES_TYPES = ['line', 'area', 'dashed']

/** Highlights the selected point: it fades the other bars, or marks the point on each line. */
export function ChartCursor({ layout, series, palette, point, x }) {
  const { plot, step } = layout
  const column = { position: 'absolute', top: plot.top, height: plot.bottom - plot.top }

  if (series.some(({ type }) => type === 'bar')) {
    const mask = { ...column, backgroundColor: palette.background, opacity: 0.5 }
    return (
      <>
        <View style={[mask, { left: plot.left, width: Math.max(x - step / 2 - plot.left, 0) }]} />
        <View style={[mask, { left: x + step / 2, right: 0 }]} />
      </>
    )
  }

  const yScale = createYScale(layout)
  return (
    <>
      <View style={[column, { left: x - 0.5, width: 1, backgroundColor: palette.text }]} />
      {series
        .filter(({ type, key }) => MARKED_SERIES_TYPES.includes(type) && !isMissing(point[key]))
        .map(({ key, color }) => (
          <View
            key={key}
            style={[
              styles.marker,
              {
                left: x,
                top: yScale(Number(point[key])),
                backgroundColor: color,
                borderColor: palette.background,
              },
            ]}
          />
        ))}
    </>
  )
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
  },
})
