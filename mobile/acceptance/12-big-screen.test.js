import { screen, within } from '@testing-library/react-native'

import { PORTRAIT_EXIT_DELAY_MS } from '@/components/bigScreen/usePresentationMode'
import { darkColors } from '@/theme'
import { createStandInApi } from '@dev/stand-in'
import { pressButton } from '@dev/testing/controls'
import { renderWithStandIn } from '@dev/testing/renderApp'

const ROUTE = 'GET /big-screen'

async function openBigScreen(options) {
  const app = await renderWithStandIn(options)
  await pressButton('Big screen')
  await screen.findByText('Goods value today')
  return app
}

function updateSummary({ state }, changes) {
  state.bigScreen = { ...state.bigScreen, ...changes }
}

function setGoodsValue(api, value) {
  const [goodsValueTile, ...otherTiles] = api.state.bigScreen.tiles
  updateSummary(api, { tiles: [{ ...goodsValueTile, value }, ...otherTiles] })
}

async function pressExit(app) {
  await pressButton('Exit')
  await app.advanceTime(1000)
}

test('opens a dark landscape dashboard and keeps the display awake', async () => {
  const app = await openBigScreen()

  expect(screen.getByTestId('big-screen')).toHaveStyle({ backgroundColor: darkColors.page })
  expect(app.device).toMatchObject({ isLandscapeLocked: true, isKeptAwake: true })
})

test('shows the tiles, zone layout, trend and top categories from one request', async () => {
  const app = await openBigScreen({ isTablet: true })

  expect(screen.getByRole('button', { name: /Goods value today/ })).toHaveTextContent(
    /¥2,400▲ 8.4%Import 1,800Export 600/,
  )
  expect(screen.getByText('Bonded warehouse')).toBeOnTheScreen()
  expect(screen.getByLabelText('Goods value, CNY · Last 30 days')).toBeOnTheScreen()
  expect(screen.getByText('¥3,600')).toBeOnTheScreen()
  expect(app.getRequests(ROUTE)).toHaveLength(1)
})

test('names the hours that its changes compare on a phone', async () => {
  await openBigScreen()

  expect(
    within(screen.getByTestId('big-screen')).getByText('Change on yesterday, to 14:00'),
  ).toBeOnTheScreen()
})

test('refreshes after 60 seconds and not before', async () => {
  const app = await openBigScreen()
  setGoodsValue(app.api, '9100.00')

  await app.advanceTime(55_000)
  expect(screen.queryByText('¥9,100')).toBeNull()
  await app.advanceTime(5000)
  expect(await screen.findByText('¥9,100')).toBeOnTheScreen()
})

test('keeps its values and marks them stale after 180 seconds of failed polls', async () => {
  const app = await openBigScreen()
  app.api.fail(ROUTE)

  await app.advanceTime(175_000)
  expect(screen.queryByText('Stale')).toBeNull()
  await app.advanceTime(5000)
  expect(await screen.findByText('Stale')).toBeOnTheScreen()
  expect(screen.getByText('¥3,600')).toBeOnTheScreen()
})

test('stays open through a token refresh', async () => {
  const app = await openBigScreen()
  app.api.refuse(ROUTE, { status: 401, code: 'unauthorized' })
  app.api.delay('POST /auth/refresh', 4000)
  await app.advanceTime(61_000)

  app.api.restore(ROUTE)
  setGoodsValue(app.api, '9100.00')
  await app.advanceTime(4000)

  expect(await screen.findByText('¥9,100')).toBeOnTheScreen()
  expect(app.getRequests('POST /auth/refresh')).toHaveLength(1)
})

test('labels the figures with their date between midnight and the next successful poll', async () => {
  const api = createStandInApi()
  updateSummary(api, { generatedAt: '2026-04-11T23:59:30+08:00' })
  const app = await openBigScreen({ api })
  await app.setOnline(false)

  await app.advanceTime(31_000)
  expect(screen.getByText('Goods value 11 Apr')).toBeOnTheScreen()

  updateSummary(api, {
    date: '2026-04-12',
    generatedAt: '2026-04-12T00:00:30+08:00',
    dayEndsAt: '2026-04-13T00:00:00+08:00',
  })
  await app.setOnline(true)
  await app.advanceTime(60_000)
  expect(screen.getByText('Sun 12 Apr 2026')).toBeOnTheScreen()
  expect(screen.getByText('Goods value today')).toBeOnTheScreen()
})

test('Exit returns to Home and releases the orientation and the display', async () => {
  const app = await openBigScreen()
  await pressExit(app)

  expect(app.getPathname()).toBe('/')
  expect(app.device).toMatchObject({ isLandscapeLocked: false, isKeptAwake: false })
})

test('the back button returns to Home and releases the orientation and the display', async () => {
  const app = await openBigScreen()
  await app.pressBackButton()

  expect(app.getPathname()).toBe('/')
  expect(app.device).toMatchObject({ isLandscapeLocked: false, isKeptAwake: false })
})

test('Exit leads to Home when a link opened the screen', async () => {
  const app = await renderWithStandIn({ path: '/big-screen' })
  await pressExit(app)

  expect(app.getPathname()).toBe('/')
})

test.each([
  [['portrait'], '/big-screen'],
  [['portrait', 'landscape'], '/big-screen'],
  [['landscape', 'portrait', 'landscape'], '/big-screen'],
  [['landscape', 'flat'], '/big-screen'],
  [['landscape', 'portrait'], '/'],
])('after the device orientations %j the path is %s', async (orientations, expectedPathname) => {
  const app = await openBigScreen()
  for (const orientation of orientations) await app.turnDevice(orientation)
  await app.advanceTime(PORTRAIT_EXIT_DELAY_MS * 2)

  expect(app.getPathname()).toBe(expectedPathname)
})
