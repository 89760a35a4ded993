import { screen } from '@testing-library/react-native'

import { setOrderCount } from '@dev/stand-in/routes/live'
import { renderWithStandIn } from '@dev/testing/renderApp'

async function openLive() {
  const app = await renderWithStandIn()
  await screen.findByText('Today, 11 Apr')
  return app
}

describe('Acceptance check 3: Live refresh', () => {
  test('a new record reaches the tiles within 60 seconds', async () => {
    const app = await openLive()

    setOrderCount(app.api.state, '4321')
    await app.advanceTime(60_000)

    expect(await screen.findByText('4,321', {}, { timeout: 100 })).toBeOnTheScreen()
  })

  test('polling pauses in the background and resumes at once', async () => {
    const app = await openLive()

    await app.setAppState('background')
    await app.advanceTime(150_000)
    expect(app.getRequests('GET /live')).toHaveLength(1)

    await app.setAppState('active')
    expect(app.getRequests('GET /live')).toHaveLength(2)
  })

  test("the first poll after the zone's midnight starts the new day", async () => {
    const app = await openLive()

    Object.assign(app.api.state.live, {
      date: '2026-04-12',
      generatedAt: '2026-04-12T00:00:30+08:00',
      dayEndsAt: '2026-04-13T00:00:00+08:00',
      currentHour: 0,
    })
    await app.advanceTime(60_000)

    expect(await screen.findByText('Today, 12 Apr')).toBeOnTheScreen()
  })
})
