import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { ChartCursor } from './ChartCursor'
import { ChartTooltip } from './ChartTooltip'
import { findPointIndex } from './geometry/layout'
import { getPointTitle } from './geometry/series'
import { buildTooltipContent, formatAccessibilityValue } from './tooltipContent'

// A drag that moves vertically first fails the gesture, which leaves it to the scroll view.
const DRAG_THRESHOLDS = [-8, 8]
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

function createSelectionGesture({ onDrag, onTap }) {
  const drag = Gesture.Pan()
    .withTestId('chart-drag')
    .runOnJS(true)
    .activeOffsetX(DRAG_THRESHOLDS)
    .failOffsetY(DRAG_THRESHOLDS)
    .onUpdate(({ x }) => onDrag(x))
  const tap = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLDS[1])
    .onStart(({ x }) => onTap(x))
  return Gesture.Race(drag, tap)
}

/** Holds the selected point, so that a tap or a drag renders this overlay and not the plot. */
export function ChartOverlay({
  label,
  layout,
  points,
  series,
  metric,
  palette,
  formatter,
  action,
}) {
  const { t } = useTranslation()
  // A selection by title survives a poll, and clears itself when the range changes.
  const [selectedTitle, setSelectedTitle] = useState(null)
  const titles = useMemo(
    () => points.map((point) => getPointTitle(point, formatter)),
    [points, formatter],
  )
  const selectedIndex = titles.indexOf(selectedTitle)
  const point = points[selectedIndex]
  const x = layout.xPositions[selectedIndex]
  const content = point && buildTooltipContent({ point, series, metric, formatter, t })

  const gesture = useMemo(() => {
    const findTitle = (touchX) => titles[findPointIndex(layout, touchX)]
    return createSelectionGesture({
      onDrag: (touchX) => setSelectedTitle(findTitle(touchX)),
      onTap: (touchX) =>
        setSelectedTitle((title) => (title === findTitle(touchX) ? null : findTitle(touchX))),
    })
  }, [layout, titles])

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    const nextIndex = selectedIndex + (actionName === 'increment' ? 1 : -1)
    setSelectedTitle(titles[nextIndex] ?? selectedTitle)
  }

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={content && formatAccessibilityValue(content)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          style={StyleSheet.absoluteFill}
        >
          {point && (
            <ChartCursor layout={layout} series={series} palette={palette} point={point} x={x} />
          )}
        </View>
      </GestureDetector>
      {point && (
        <ChartTooltip
          content={content}
          x={x}
          chartWidth={layout.width}
          action={action && { ...action, onPress: () => action.onPress(point) }}
        />
      )}
    </>
  )
}
