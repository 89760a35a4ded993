import { screen } from '@testing-library/react-native'

import { colors } from '@/theme'
import { createStandInApi } from '@dev/stand-in'
import { setOrderCount } from '@dev/stand-in/routes/live'
import { renderWithStandIn } from '@dev/testing/renderApp'

async function openLiveWithFiveOrders() {
  const api = createStandInApi()
  setOrderCount(api.state, '5')
  const app = await renderWithStandIn({ api })
  await screen.findByText('5')
  return app
}

describe('Acceptance check 4: Stale badge', () => {
  test('three minutes offline mark every tile stale and keep its value, in grey', async () => {
    const app = await openLiveWithFiveOrders()

    await app.setOnline(false)
    await app.advanceTime(178_000)
    expect(screen.queryByText('Stale')).not.toBeOnTheScreen()

    await app.advanceTime(3000)
    expect(screen.getAllByText('Stale')).toHaveLength(4)
    expect(screen.getByText('5')).toHaveStyle({ color: colors.muted })
  })

  test('reconnecting shows the new value without the badge', async () => {
    const app = await openLiveWithFiveOrders()
    await app.setOnline(false)
    await app.advanceTime(181_000)
    setOrderCount(app.api.state, '8')

    await app.setOnline(true)

    expect(await screen.findByText('8')).toBeOnTheScreen()
    expect(screen.queryByText('Stale')).not.toBeOnTheScreen()
  })

  test('staleness counts from the last successful poll', async () => {
    const app = await openLiveWithFiveOrders()
    await app.advanceTime(61_000)
    app.api.fail('GET /live')

    await app.advanceTime(170_000)
    expect(screen.queryByText('Stale')).not.toBeOnTheScreen()

    await app.advanceTime(11_000)
    expect(screen.getAllByText('Stale')).toHaveLength(4)
  })

  test('a response slower than 8 seconds is discarded', async () => {
    const app = await openLiveWithFiveOrders()
    setOrderCount(app.api.state, '8')
    app.api.delay('GET /live', 9000)

    await app.advanceTime(75_000)

    expect(app.getRequests('GET /live')).toHaveLength(2)
    expect(screen.getByText('5')).toBeOnTheScreen()
  })

  test("yesterday's cached tiles carry their date after an offline start", async () => {
    const app = await openLiveWithFiveOrders()
    await app.setOnline(false)
    jest.setSystemTime(new Date('2026-04-12T00:05:00+08:00'))

    await app.restart()

    expect(await screen.findByText('11 Apr 2026')).toBeOnTheScreen()
    expect(screen.getByText('5')).toBeOnTheScreen()
    expect(screen.queryByText(/Today/)).not.toBeOnTheScreen()
  })
})
