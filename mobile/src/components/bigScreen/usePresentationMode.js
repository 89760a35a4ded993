import { useEffect } from 'react'

import { useServices } from '@/hooks/useServices'

export const PORTRAIT_EXIT_DELAY_MS = 1500

/**
 * Locks landscape and keeps the display awake while mounted. Calls `onExit` when the device, after
 * being held in landscape, stays in portrait for `PORTRAIT_EXIT_DELAY_MS`.
 */
export function usePresentationMode(onExit) {
  const { orientation, keepAwake } = useServices()

  useEffect(() => {
    orientation.lockLandscape()
    keepAwake.activate()
    return () => {
      orientation.unlock()
      keepAwake.deactivate()
    }
  }, [orientation, keepAwake])

  useEffect(() => {
    let hasBeenLandscape = false
    let exitTimer
    const unsubscribe = orientation.subscribeToDeviceOrientation((deviceOrientation) => {
      clearTimeout(exitTimer)
      if (deviceOrientation === 'landscape') hasBeenLandscape = true
      if (deviceOrientation === 'portrait' && hasBeenLandscape) {
        exitTimer = setTimeout(onExit, PORTRAIT_EXIT_DELAY_MS)
      }
    })
    return () => {
      clearTimeout(exitTimer)
      unsubscribe()
    }
  }, [orientation, onExit])
}
