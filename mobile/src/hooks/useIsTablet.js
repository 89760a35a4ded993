import { useWindowDimensions } from 'react-native'

const TABLET_MIN_SHORT_SIDE = 600
const TABLET_MIN_WIDTH = 900

export function useIsTablet() {
  const { width, height } = useWindowDimensions()
  return Math.min(width, height) >= TABLET_MIN_SHORT_SIDE || width >= TABLET_MIN_WIDTH
}
