import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'

import { createStandInApi } from '@dev/stand-in'
import { SAMPLE_ZONE, SECOND_ZONE } from '@dev/stand-in/routes/zones'
import { enterText, pressButton, pressDialogButton } from '@dev/testing/controls'
import { renderWithServer, renderWithStandIn } from '@dev/testing/renderApp'
import { addMember, createSteward, signUp } from '@dev/testing/serverAccounts'

const POLL_INTERVAL_MS = 60_000
const LIVE_GOODS_VALUE = /¥2,400/

async function readStorageText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
}

async function renderLoadedLive(options) {
  const app = await renderWithStandIn(options)
  await screen.findAllByText(LIVE_GOODS_VALUE)
  return app
}

describe('session', () => {
  test('survives a lost refresh response, which the next poll repeats', async () => {
    const app = await renderLoadedLive()
    app.api.expireAccessToken()
    app.api.fail('POST /auth/refresh')
    await app.advanceTime(POLL_INTERVAL_MS)

    app.api.restore('POST /auth/refresh')
    await app.advanceTime(POLL_INTERVAL_MS)

    expect(app.getRequests('POST /auth/refresh')).toHaveLength(2)
    expect(app.device.tokens).toEqual(app.api.state.tokens)
    expect(app.getPathname()).toBe('/')
  })

  test('ends when the refresh is refused, even on a screen with unsaved changes', async () => {
    const app = await renderWithStandIn({ path: '/zone-settings' })
    app.api.expireAccessToken()
    app.api.refuse('POST /auth/refresh', { status: 401, code: 'unauthenticated' })

    await enterText('Zone name', 'Renamed Zone')
    await pressButton('Save')

    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen()
  })

  test('lets a removed member who signs in again create a zone', async () => {
    const steward = await createSteward()
    const operator = await addMember(steward, 'operator')
    await steward.client.delete(`/members/${operator.memberId}`)

    const app = await renderWithServer({ account: await signUp(operator.email) })

    expect(await screen.findByRole('button', { name: 'Currency' })).toBeOnTheScreen()
    expect(app.getRequests('POST /auth/refresh')).toEqual([])
  })

  test('keeps its tokens out of AsyncStorage', async () => {
    const app = await renderLoadedLive()

    await app.restart()

    expect(await readStorageText()).not.toMatch(/access-token|refresh-token/)
  })
})

describe('sign-out', () => {
  async function signOut(app) {
    await app.openLink('/more')
    await pressButton('Sign out')
    await pressDialogButton('Sign out')
    await screen.findByRole('button', { name: 'Sign in' })
  }

  test('revokes and deletes the tokens', async () => {
    const app = await renderWithStandIn()

    await signOut(app)

    expect(app.getRequests('POST /auth/logout')[0].body).toEqual({ refreshToken: 'refresh-token' })
    expect(app.device.tokens).toBeNull()
  })

  test('is available on Create zone, also with text entered', async () => {
    const api = createStandInApi()
    api.state.profile.zones = []
    await renderWithStandIn({ api })
    await enterText('Zone name', 'Harbour Zone')

    await pressButton('Sign out')
    await pressDialogButton('Sign out')

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
  })

  test('removes the zone’s data from the device, also while offline', async () => {
    const app = await renderLoadedLive()
    await app.setOnline(false)
    await app.restart()

    await signOut(app)
    await app.restart()

    expect(await readStorageText()).not.toContain(SAMPLE_ZONE.id)
  })
})

describe('offline cache', () => {
  test('shows the last figures with the banner after a cold start without a network', async () => {
    const app = await renderLoadedLive()

    await app.setOnline(false)
    await app.restart()

    expect(await screen.findByText('Offline')).toBeOnTheScreen()
    expect(screen.getAllByText(LIVE_GOODS_VALUE)).not.toHaveLength(0)
  })

  test('keeps the figures of a query whose last poll failed', async () => {
    const app = await renderLoadedLive()
    app.api.fail('GET /live')
    await app.advanceTime(POLL_INTERVAL_MS)

    await app.restart()

    expect(await screen.findAllByText(LIVE_GOODS_VALUE)).not.toHaveLength(0)
  })

  test.each([
    '/history',
    '/forecast',
    '/analysis',
    '/policies',
    '/big-screen',
    '/reports',
    '/imports',
    '/members',
    '/external-series',
    '/connected-systems',
  ])('has %s after a cold start without a network on the next day', async (path) => {
    const app = await renderWithStandIn({ path })
    await app.advanceTime(5000)
    await app.setOnline(false)
    jest.setSystemTime(Date.now() + 24 * 60 * 60 * 1000)

    await app.restart({ path })

    expect(await screen.findByText(/^Offline/)).toBeOnTheScreen()
    expect(screen.queryByText('Not saved on this device yet')).not.toBeOnTheScreen()
  })

  test.each([
    ['/policies', 'Add'],
    ['/members', 'Invite a member'],
    ['/connected-systems', 'Connect a system'],
  ])('is read-only on %s, where "%s" is disabled', async (path, name) => {
    const app = await renderWithStandIn({ path })
    await screen.findByRole('button', { name, disabled: false })

    await app.setOnline(false)

    expect(screen.getByRole('button', { name })).toBeDisabled()
  })

  test('says so when a screen has never been loaded', async () => {
    const app = await renderLoadedLive()
    await app.setOnline(false)

    await app.restart({ path: '/members' })

    expect(await screen.findByText('Not saved on this device yet')).toBeOnTheScreen()
  })

  test('drops a zone from which the user has been removed', async () => {
    const api = createStandInApi()
    api.state.profile.zones.push(SECOND_ZONE)
    const app = await renderLoadedLive({ api })

    api.state.profile.zones = [SECOND_ZONE]
    api.refuse('GET /live')
    await app.advanceTime(POLL_INTERVAL_MS + 5000)

    expect(await screen.findByText(SECOND_ZONE.name)).toBeOnTheScreen()
    expect(await readStorageText()).not.toContain('2400.00')
  })
})

describe('cached data', () => {
  test.each([
    ['/history', 'GET /history'],
    ['/reports', 'GET /reports'],
    ['/external-series', 'GET /external-series'],
  ])('of %s is marked when its refetch fails', async (path, route) => {
    const app = await renderWithStandIn({ path })
    await app.advanceTime(1000)
    app.api.fail(route)

    await app.restart({ path })

    expect(await screen.findByText(/^Not updated/)).toBeOnTheScreen()
  })

  test('is marked for as long as a slow refetch lasts', async () => {
    const app = await renderWithStandIn({ path: '/analysis' })
    await app.advanceTime(1000)
    app.api.delay('GET /analysis', 10_000)
    await app.restart({ path: '/analysis' })

    await app.advanceTime(5000)
    expect(screen.getByText(/^Still updating/)).toBeOnTheScreen()
    await app.advanceTime(6000)
    expect(screen.queryByText(/^Still updating/)).not.toBeOnTheScreen()
  })
})

describe('back button', () => {
  test('closes a sheet and keeps its screen', async () => {
    const app = await renderWithStandIn({ path: '/reports' })
    await pressButton('Period')
    await screen.findByTestId('option-picker')

    await app.pressBackButton()

    expect(screen.queryByTestId('option-picker')).not.toBeOnTheScreen()
    expect(app.getPathname()).toBe('/reports')
  })

  test('asks before it discards unsaved text', async () => {
    const app = await renderWithStandIn({ path: '/zone-settings' })
    await enterText('Zone name', 'Renamed Zone')

    await app.pressBackButton()
    await pressDialogButton('Keep editing')

    expect(screen.getByLabelText('Zone name')).toHaveDisplayValue('Renamed Zone')
  })
})

describe('links', () => {
  test('refuse every steward screen to another role', async () => {
    const app = await renderWithStandIn({
      api: createStandInApi({ role: 'operator' }),
      path: '/more',
    })

    for (const path of [
      '/imports',
      '/members',
      '/external-series',
      '/connected-systems',
      '/zone-settings',
      '/policies/new',
      '/policies/1/edit',
    ]) {
      await app.openLink(path)
      expect(screen.getByText('Not allowed')).toBeOnTheScreen()
      await app.goBack()
    }
  })

  test('lead to Sign in when signed out', async () => {
    const app = await renderWithStandIn({ isSignedIn: false, path: '/members' })

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
    expect(app.getRequests('GET /members')).toEqual([])
  })

  test('lead to Create zone for a user without a zone', async () => {
    const api = createStandInApi()
    api.state.profile.zones = []

    await renderWithStandIn({ api, path: '/history' })

    expect(await screen.findByRole('heading', { name: 'Create zone' })).toBeOnTheScreen()
  })

  test('offer a way back from an unknown path', async () => {
    await renderWithStandIn({ path: '/unknown' })
    await screen.findByText('This page does not exist')

    await pressButton('Go back')

    expect(await screen.findByRole('heading', { name: 'Live' })).toBeOnTheScreen()
  })
})
