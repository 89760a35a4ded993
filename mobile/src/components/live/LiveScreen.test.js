import { fireEvent, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'

import { createStandInApi } from '@dev/stand-in'
import { renderWithStandIn } from '@dev/testing/renderApp'

function renderLive({ role = 'steward', ...summaryFields } = {}) {
  const api = createStandInApi({ role })
  Object.assign(api.state.live, summaryFields)
  return renderWithStandIn({ api })
}

test('pressing a tile switches the hourly chart and the sources to its metric', async () => {
  await renderLive()

  fireEvent.press(await screen.findByText('Orders'))

  expect(screen.getByRole('adjustable', { name: 'Orders by hour' })).toBeOnTheScreen()
  expect(screen.getByText('Orders by source')).toBeOnTheScreen()
})

test('a tile in a short window has its change beside its label', async () => {
  const app = await renderLive()

  Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale: 1 } })
  await app.advanceTime(1)

  expect(await screen.findByRole('button', { name: /^Goods value/ })).toHaveTextContent(
    'Goods value▲ 8.4%¥2,400Import1,800Export600',
  )
})

test('sources that are not counted are marked', async () => {
  await renderLive()

  expect(await screen.findAllByText('Not in totals')).toHaveLength(2)
})

test('the value of records without a time is stated', async () => {
  const api = createStandInApi()
  api.state.live.tiles[0].untimedValue = '150.00'

  await renderWithStandIn({ api })

  expect(await screen.findByText(/no time add ¥150.00/)).toBeOnTheScreen()
})

test('the empty state leads a steward to Data import', async () => {
  const app = await renderLive({ hasRecords: false })

  fireEvent.press(await screen.findByText('Open Data import'))
  await app.advanceTime(1)

  expect(app.getPathname()).toBe('/imports')
})

test('the empty state offers other roles no import', async () => {
  await renderLive({ role: 'government', hasRecords: false })

  expect(await screen.findByText('No records today')).toBeOnTheScreen()
  expect(screen.queryByText('Open Data import')).not.toBeOnTheScreen()
})

test('the empty state opens the latest day that has data', async () => {
  const app = await renderLive({ hasRecords: false, latestDataDate: '2018-01-01' })

  fireEvent.press(await screen.findByText('Show latest day: 1 Jan 2018'))
  await app.advanceTime(1)

  expect(app.getRequests('GET /live').at(-1).query.date).toBe('2018-01-01')
  expect(screen.getByText('Back to today')).toBeOnTheScreen()
})

test('a 403 shows "Not allowed"', async () => {
  const api = createStandInApi()
  api.refuse('GET /live', { status: 403, code: 'forbidden' })

  await renderWithStandIn({ api })

  expect(await screen.findByText(/Not allowed/)).toBeOnTheScreen()
})
