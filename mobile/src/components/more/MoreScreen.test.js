import { fireEvent, screen } from '@testing-library/react-native'

import { createStandInApi } from '@dev/stand-in'
import { SECOND_ZONE } from '@dev/stand-in/routes/zones'
import { enterText, pressButton, pressControl, pressDialogButton } from '@dev/testing/controls'
import { renderWithStandIn } from '@dev/testing/renderApp'

const STEWARD_ITEMS = [
  'Data import',
  'Members',
  'External variables',
  'Connected systems',
  'Zone settings',
]

async function openMenuItem(name, api) {
  const app = await renderWithStandIn({ api, path: '/more' })
  await pressButton(name)
  return app
}

test.each([
  ['steward', STEWARD_ITEMS],
  ['operator', []],
  ['enterprise', []],
  ['government', []],
])('lists the management items of the %s role', async (role, expectedItems) => {
  await renderWithStandIn({ api: createStandInApi({ role }), path: '/more' })
  await screen.findByText('Language')

  expect(STEWARD_ITEMS.filter((item) => screen.queryByText(item))).toEqual(expectedItems)
})

test('applies a language at once', async () => {
  await openMenuItem('Language')

  await pressControl('radio', '简体中文')

  expect(await screen.findByRole('heading', { name: '语言' })).toBeOnTheScreen()
})

describe('zone switch', () => {
  test('is hidden for a user with one zone', async () => {
    await renderWithStandIn({ path: '/more' })
    await screen.findByText('Language')

    expect(screen.queryByText('Switch zone')).not.toBeOnTheScreen()
  })

  test('shows no cached figure of the previous zone', async () => {
    const api = createStandInApi()
    api.state.profile.zones.push(SECOND_ZONE)
    const app = await renderWithStandIn({ api })
    await screen.findAllByText(/¥2,400/)
    await app.setOnline(false)
    await app.openLink('/zones')

    await pressControl('radio', SECOND_ZONE.name)

    expect(await screen.findByText('Not saved on this device yet')).toBeOnTheScreen()
    expect(screen.queryByText(/¥2,400/)).not.toBeOnTheScreen()
  })

  test('opens Live for the chosen zone', async () => {
    const api = createStandInApi()
    api.state.profile.zones.push(SECOND_ZONE)
    const app = await openMenuItem('Switch zone', api)

    await pressControl('radio', SECOND_ZONE.name)

    await screen.findByText(/Last updated/)
    expect(app.getRequests('GET /live').map(({ query }) => query.zoneId)).toEqual([SECOND_ZONE.id])
  })
})

describe('zone creation', () => {
  test('sends a currency that was found by search', async () => {
    const app = await openMenuItem('Create another zone')
    await enterText('Zone name', 'Harbour Zone')
    await pressButton('Currency')
    fireEvent.changeText(await screen.findByPlaceholderText('Search'), 'dollar')
    fireEvent.press(await screen.findByRole('radio'))

    await pressButton('Create zone')

    await screen.findByRole('heading', { name: 'Data import' })
    expect(app.getRequests('POST /zones')[0].body).toEqual({
      name: 'Harbour Zone',
      currency: 'USD',
      timeZone: 'Asia/Shanghai',
      taxRateNote: '',
      countedSources: ['customs', 'warehouse', 'mall'],
    })
  })

  test('is replaced by advice for an account that may not create a zone', async () => {
    const api = createStandInApi({ role: 'operator' })

    await renderWithStandIn({ api, path: '/create-zone' })

    expect(await screen.findByText('This account cannot create a zone')).toBeOnTheScreen()
  })
})

describe('zone settings', () => {
  test('sends only the changed field', async () => {
    const app = await openMenuItem('Zone settings')

    await pressControl('checkbox', 'Warehouse')
    await pressButton('Save')

    await screen.findByText('Zone settings saved.')
    expect(app.getRequests('PATCH /zones')[0].body).toEqual({ countedSources: ['customs', 'mall'] })
  })

  test('requires a counted source', async () => {
    const app = await openMenuItem('Zone settings')

    for (const source of ['Customs', 'Warehouse', 'Mall']) await pressControl('checkbox', source)
    await pressButton('Save')
    await app.advanceTime(100)

    expect(screen.getByRole('alert')).toHaveTextContent('Count at least one source.')
    expect(app.getRequests('PATCH /zones')).toEqual([])
  })

  test('shows a 403 as "Not allowed" and keeps the input', async () => {
    const app = await openMenuItem('Zone settings')
    app.api.refuse('PATCH /zones')

    await enterText('Zone name', 'Renamed Zone')
    await pressButton('Save')

    expect(await screen.findByText('Not allowed')).toBeOnTheScreen()
    expect(screen.getByLabelText('Zone name')).toHaveDisplayValue('Renamed Zone')
  })

  test('cannot be saved offline', async () => {
    const app = await openMenuItem('Zone settings')
    await enterText('Zone name', 'Renamed Zone')

    await app.setOnline(false)

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
  })

  test.each([
    ['Keep editing', '/zone-settings'],
    ['Discard', '/more'],
  ])('with unsaved changes, Back and then "%s" leads to %s', async (answer, expectedPath) => {
    const app = await openMenuItem('Zone settings')
    await enterText('Zone name', 'Renamed Zone')

    await pressButton('Back')
    await pressDialogButton(answer)
    await app.advanceTime(100)

    expect(app.getPathname()).toBe(expectedPath)
  })
})
