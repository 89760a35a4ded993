import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation'
import { Accelerometer } from 'expo-sensors'

import { getDeviceOrientation } from './deviceOrientation'

// Android needs an extra permission for shorter intervals.
const SAMPLE_INTERVAL_MS = 200

/** A tablet may ignore or refuse the lock. The caller then keeps its current orientation. */
export function lockLandscape() {
  return lockAsync(OrientationLock.LANDSCAPE).catch(() => {})
}

export function unlock() {
  return unlockAsync()
}

/**
 * Reports how the device is held, first and on each change. Uses the accelerometer, because the
 * screen orientation does not change while it is locked. Returns the unsubscribe function.
 */
export function subscribeToDeviceOrientation(listener) {
  let previousOrientation = null
  Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS)
  const subscription = Accelerometer.addListener((sample) => {
    const orientation = getDeviceOrientation(sample)
    if (orientation !== previousOrientation) listener(orientation)
    previousOrientation = orientation
  })
  return () => subscription.remove()
}
