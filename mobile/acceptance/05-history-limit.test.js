import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { chooseFilterOption } from '@dev/testing/controls'
import { pickDate } from '@dev/testing/pickDate'
import { renderWithServer } from '@dev/testing/renderApp'
import { createSteward } from '@dev/testing/serverAccounts'

async function chooseDays(startDate, endDate) {
  const app = await renderWithServer({ account: await createSteward(), path: '/history' })
  await screen.findByText('No zone data yet')
  await chooseFilterOption('Granularity', 'day')
  await screen.findByText('No daily figures yet')
  fireEvent.press(screen.getByRole('button', { name: 'Date range' }))
  await pickDate('Start date', startDate)
  await pickDate('End date', endDate)
  return app
}

function getApplyButton() {
  return screen.getByRole('button', { name: 'Use these dates' })
}

describe('Acceptance check 5: History limit', () => {
  test('400 days by day show the range error and send no query', async () => {
    const app = await chooseDays('2024-01-01', '2025-02-03')
    const requestCount = app.getRequests('GET /history').length

    fireEvent.press(getApplyButton())

    expect(await screen.findByText(/400 days.*limit is 366 days/)).toBeOnTheScreen()
    await app.advanceTime(100)
    expect(app.getRequests('GET /history')).toHaveLength(requestCount)
  })

  test('366 days are requested as the calendar dates picked in UTC+8', async () => {
    const app = await chooseDays('2025-03-01', '2026-03-01')

    fireEvent.press(getApplyButton())

    await waitFor(() =>
      expect(app.getRequests('GET /history').at(-1).query).toMatchObject({
        granularity: 'day',
        startDate: '2025-03-01',
        endDate: '2026-03-01',
      }),
    )
  })

  test('a start date after the end date cannot be applied', async () => {
    await chooseDays('2025-03-02', '2025-03-01')

    expect(screen.getByText('The start date is after the end date.')).toBeOnTheScreen()
    expect(getApplyButton()).toBeDisabled()
  })
})
