import { setTimeout as sleep } from 'node:timers/promises'

import AsyncStorage from '@react-native-async-storage/async-storage'
import { focusManager, timeoutManager } from '@tanstack/react-query'
import { act, configure, render, screen } from '@testing-library/react-native'
import { AxiosError } from 'axios'
import { getLinkingURL } from 'expo-linking'
import { router } from 'expo-router'
import { AppState, BackHandler, Dimensions, Linking } from 'react-native'

import { App } from '@/App'
import { createPickedFile } from '@dev/preview/pickedFile'
import { createStandInApi, parseRequest } from '@dev/stand-in'
import { matchRoute } from '@dev/stand-in/features'

import { createDevice, createDeviceServices } from './device'
import { getPathname } from './routeContext'
import { API_URL, httpAdapter, waitForServer } from './serverAccounts'
import { buildStorageEntries } from './storedSession'

// Only Metro implements `require.context`.
jest.mock('@/routeContext', () => jest.requireActual('./routeContext'))

jest.mock('expo-linking', () => ({
  createURL: (path) => `tallyport://${path}`,
  getLinkingURL: jest.fn(),
  addEventListener: () => ({ remove() {} }),
}))

const PHONE_SIZE = { width: 390, height: 844, scale: 2, fontScale: 1 }
const TABLET_SIZE = { ...PHONE_SIZE, width: 1180, height: 820 }
const CACHE_WRITE_DELAY_MS = 2100

// Responses and timers update the whole app at any moment, so updates outside `act` are expected.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
})

// The offline cache writes up to a second after the app unmounts. That timer must not keep a Jest
// worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
})

function setWindowSize(size) {
  Dimensions.set({ window: size, screen: size })
}

function connectAppState(device) {
  focusManager.setFocused(true)
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    device.events.on(`appState:${eventName}`, listener)
    return { remove: () => device.events.off(`appState:${eventName}`, listener) }
  })
}

/** Returns a function that offers a press of Android's back button to each listener, newest first. */
function connectBackButton() {
  const listeners = new Set()
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })
  return () => [...listeners].reverse().some((listener) => listener())
}

async function launchApp(services, path = '/') {
  getLinkingURL.mockReturnValue(`tallyport://${path}`)
  Linking.getInitialURL.mockResolvedValue(`tallyport://${path}`)
  render(<App services={services} />)
  await act(async () => {})
}

async function renderApp({ adapter, account, elapseTime, path, language = 'en', isTablet }) {
  const device = createDevice({ tokens: account?.tokens })
  const requests = []
  const services = {
    ...createDeviceServices(device),
    apiBaseUrl: API_URL,
    async httpAdapter(config) {
      if (!device.isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
      requests.push(parseRequest(config))
      return adapter(config)
    },
  }

  const advanceTime = (durationMs) => act(() => elapseTime(durationMs))

  async function runAction(action) {
    await act(async () => action())
    await advanceTime(1)
  }

  setWindowSize(isTablet ? TABLET_SIZE : PHONE_SIZE)
  connectAppState(device)
  const emitBackPress = connectBackButton()
  await AsyncStorage.clear()
  await AsyncStorage.multiSet(buildStorageEntries({ profile: account?.profile, language }))
  await launchApp(services, path)
  await advanceTime(1)

  return {
    device,
    advanceTime,
    getPathname,
    /** `route` is literal, or has parameters as in the stand-in: `GET /reports/{report_id}`. */
    getRequests: (route) =>
      requests
        .filter((request) => [request.route, matchRoute(request.route)?.route].includes(route))
        .map(({ query, body }) => ({ query, body })),
    openLink: (href) => runAction(() => router.navigate(href)),
    goBack: () => runAction(() => router.back()),
    pressBackButton: () => runAction(emitBackPress),
    setAppState: (state) => runAction(() => device.events.emit('appState:change', state)),
    turnDevice: (orientation) => runAction(() => device.events.emit('orientation', orientation)),
    setOnline(isOnline) {
      device.isOnline = isOnline
      return runAction(() => device.events.emit('reachability', isOnline))
    },
    setPickedFile({ name, content }) {
      device.pickedFile = createPickedFile(new File([content], name))
    },
    /** Starts the app anew, with the device's storage and network state. */
    async restart(options) {
      await advanceTime(CACHE_WRITE_DELAY_MS)
      screen.unmount()
      await launchApp(services, options?.path)
      await advanceTime(1)
    },
  }
}

/** Renders the whole app against the in-memory API, with a fake clock that starts at `now`. */
export async function renderWithStandIn({
  api = createStandInApi(),
  now = '2026-04-11T06:00:00Z',
  isSignedIn = true,
  ...options
} = {}) {
  // StatusBar keeps an immediate between tests. Passing a fake one to the real `clearImmediate`
  // corrupts the immediate counter of Node.js, and the process hangs.
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['setImmediate', 'clearImmediate'] })
  configure({ asyncUtilTimeout: 3000 })
  const account = isSignedIn ? api.state : null
  const app = await renderApp({
    ...options,
    account,
    adapter: api.adapter,
    elapseTime: jest.advanceTimersByTimeAsync,
  })
  return { ...app, api }
}

/** Renders the whole app against the real server. Without `account`, it is signed out. */
export async function renderWithServer(options) {
  jest.useRealTimers()
  configure({ asyncUtilTimeout: 15_000 })
  await waitForServer()
  return renderApp({ ...options, adapter: httpAdapter, elapseTime: sleep })
}
