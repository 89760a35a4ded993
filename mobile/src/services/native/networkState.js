import { addEventListener, configure, refresh } from '@react-native-community/netinfo'

/** The app is online when its own server answers. */
export function createNetworkState(apiBaseUrl) {
  // The default checks of both platforms probe Google hosts, which fail in mainland China.
  configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  })

  return {
    subscribeToReachability(listener) {
      return addEventListener(({ isInternetReachable }) => {
        // The value is not a boolean while a check is in progress.
        if (typeof isInternetReachable === 'boolean') listener(isInternetReachable)
      })
    },
    checkReachability: refresh,
  }
}
