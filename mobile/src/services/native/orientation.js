import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation'
import { Accelerometer } from 'expo-sensors'
import { Dimensions, Platform } from 'react-native'

import { getDeviceOrientation } from './deviceOrientation'

// Android needs an extra permission for shorter intervals.
const SAMPLE_INTERVAL_MS = 200

const ANDROID_LARGE_SCREEN_WIDTH = 600

/** A tablet may ignore or refuse the lock. The caller then keeps its current orientation. */
export function lockLandscape() {
  return lockAsync(OrientationLock.LANDSCAPE).catch(() => {})
}

export function unlock() {
  return unlockAsync()
}

function subscribeToAccelerometer(listener) {
  let previousOrientation = null
  Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS)
  const subscription = Accelerometer.addListener((sample) => {
    const orientation = getDeviceOrientation(sample)
    if (orientation !== previousOrientation) listener(orientation)
    previousOrientation = orientation
  })
  return () => subscription.remove()
}

function subscribeToScreenShape(listener) {
  function reportShape() {
    const { width, height } = Dimensions.get('screen')
    listener(width > height ? 'landscape' : 'portrait')
  }
  reportShape()
  const subscription = Dimensions.addEventListener('change', reportShape)
  return () => subscription.remove()
}

/**
 * Reports how the device is held, first and on each change. Returns the unsubscribe function.
 * A locked screen does not rotate, so this reads the accelerometer. Android tablets are the
 * exception: their sensor axes differ by model, and recent ones ignore the lock.
 */
export function subscribeToDeviceOrientation(listener) {
  const { width, height } = Dimensions.get('screen')
  const isAndroidTablet =
    Platform.OS === 'android' && Math.min(width, height) >= ANDROID_LARGE_SCREEN_WIDTH
  return isAndroidTablet ? subscribeToScreenShape(listener) : subscribeToAccelerometer(listener)
}
