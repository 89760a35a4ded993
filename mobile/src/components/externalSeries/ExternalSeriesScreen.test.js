import { fireEvent, screen } from '@testing-library/react-native'

import { pressButton } from '@dev/testing/controls'
import { renderWithStandIn } from '@dev/testing/renderApp'

const path = '/external-series'

test('a provider expands to its series, with their months and use', async () => {
  await renderWithStandIn({ path })

  await pressButton(/European Central Bank/)

  expect(await screen.findByRole('button', { name: /Yuan per US Dollar/ })).toHaveTextContent(
    /2 months, to Mar 2026Used/,
  )
  expect(screen.queryByText('Freight index')).not.toBeOnTheScreen()
})

test('a dropped series opens with its chart, last sync and drop reason', async () => {
  await renderWithStandIn({ path })

  await pressButton(/Your zone’s series/)
  await pressButton(/Freight index/)

  expect(await screen.findByText(/more than 10% of the fitted months/)).toBeOnTheScreen()
  expect(screen.getByRole('adjustable', { name: 'Freight index' })).toBeOnTheScreen()
  expect(screen.getByText('1 Apr 2026 09:00')).toBeOnTheScreen()
})

test('a search without a match says so', async () => {
  const app = await renderWithStandIn({ path })
  await screen.findByText('2 series')
  app.api.state.externalSeries = []

  fireEvent.changeText(screen.getByLabelText('Search series'), ' oil ')

  expect(await screen.findByText('No series matches')).toBeOnTheScreen()
  expect(app.getRequests('GET /external-series').at(-1).query.search).toBe('oil')
})

test('a tablet shows the selected series beside the list', async () => {
  const app = await renderWithStandIn({ path, isTablet: true, language: 'zh' })

  await pressButton(/欧洲中央银行/)
  await pressButton(/美元兑人民币汇率/)

  expect(await screen.findByRole('adjustable', { name: '美元兑人民币汇率' })).toBeOnTheScreen()
  expect(app.getPathname()).toBe(path)
})
