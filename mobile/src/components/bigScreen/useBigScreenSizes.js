import { useWindowDimensions } from 'react-native'

const REFERENCE_LONG_SIDE = 1280
const REFERENCE_SHORT_SIDE = 760
const COMPACT_SCALE = 0.7
const MIN_LABELLED_TILE_WIDTH = 207

/** Returns sizes in proportion to the window, each with a minimum that is legible on a phone. */
export function useBigScreenSizes() {
  const { width, height } = useWindowDimensions()
  const scale = Math.min(
    Math.max(width, height) / REFERENCE_LONG_SIDE,
    Math.min(width, height) / REFERENCE_SHORT_SIDE,
  )
  const isPortrait = height > width
  const scaleSize = (referenceSize, minimum) => Math.max(Math.round(referenceSize * scale), minimum)

  return {
    isPortrait,
    isCompact: scale < COMPACT_SCALE,
    hasNarrowTiles: width / (isPortrait ? 2 : 4) < MIN_LABELLED_TILE_WIDTH,
    gap: scaleSize(12, 6),
    padding: scaleSize(14, 6),
    icon: scaleSize(36, 24),
    barHeight: scaleSize(6, 3),
    fontSizes: {
      caption: scaleSize(13, 10),
      body: scaleSize(15, 11),
      title: scaleSize(24, 15),
      figure: scaleSize(38, 20),
    },
  }
}
