// In g. An axis counts as vertical when it is within about 40 degrees of gravity.
const VERTICAL_AXIS_THRESHOLD = 0.75

/**
 * Classifies an accelerometer sample. A device that lies down or is held diagonally is `flat`.
 * @returns {'portrait' | 'landscape' | 'flat'}
 */
export function getDeviceOrientation({ x, y }) {
  if (Math.abs(x) > VERTICAL_AXIS_THRESHOLD) return 'landscape'
  return Math.abs(y) > VERTICAL_AXIS_THRESHOLD ? 'portrait' : 'flat'
}
