import { screen, waitFor } from '@testing-library/react-native'

import { createStandInApi } from '@dev/stand-in'
import { SAMPLE_REPORT } from '@dev/stand-in/routes/reports'
import { pressButton } from '@dev/testing/controls'
import { renderWithStandIn } from '@dev/testing/renderApp'

async function renderReports({ role = 'steward', report, ...options } = {}) {
  const api = createStandInApi({ role })
  api.state.report = report === null ? null : { ...SAMPLE_REPORT, ...report }
  return { api, app: await renderWithStandIn({ api, path: '/reports', ...options }) }
}

function findReportTitle() {
  return screen.findByRole('heading', { name: 'March 2026' })
}

async function openReport() {
  await pressButton(/Mar 2026 report/)
  await findReportTitle()
}

test('Generate requests the last ended month in the language of the app', async () => {
  const { app } = await renderReports({ language: 'zh' })

  await pressButton('生成报告')
  await findReportTitle()

  expect(app.getRequests('POST /reports')).toMatchObject([
    { body: { periodType: 'month', periodKey: '2026-03', language: 'zh' } },
  ])
})

test('a failed generation is shown', async () => {
  const { api } = await renderReports()
  api.fail('POST /reports')

  await pressButton('Generate')

  expect(await screen.findByText('The report could not be generated')).toBeOnTheScreen()
})

test('a past report is listed with its version, date, author and data change', async () => {
  await renderReports({ report: { hasDataChanged: true } })

  expect(await screen.findByRole('button', { name: /Mar 2026 report/ })).toHaveTextContent(
    /Version 1 · 2 Apr 2026 09:00steward@example\.comData has changed/,
  )
})

test('the preview draws changes as badges and a chart at its marker', async () => {
  await renderReports()

  await openReport()

  expect(screen.getByLabelText('Up 10.0%')).toBeOnTheScreen()
  expect(screen.getByLabelText('Down 50.0%')).toBeOnTheScreen()
  expect(screen.getByRole('adjustable', { name: 'Goods value by day' })).toBeOnTheScreen()
})

test('the report of another member has no Delete button', async () => {
  await renderReports({ report: { isOwn: false } })

  await openReport()

  expect(screen.queryByRole('button', { name: 'Delete report' })).toBeNull()
})

test('a government member has no Generate button', async () => {
  await renderReports({ role: 'government' })

  await screen.findByText('Past reports')

  expect(screen.queryByRole('button', { name: 'Generate' })).toBeNull()
})

test('Generate is disabled offline', async () => {
  const { app } = await renderReports()
  await screen.findByRole('button', { name: 'Generate' })

  await app.setOnline(false)

  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled()
})

test('a report that was opened before is read and shared after a cold start offline', async () => {
  const { app } = await renderReports()
  await openReport()
  await app.setOnline(false)
  await app.restart({ path: '/reports' })

  await openReport()
  await pressButton('Share as PDF')

  await waitFor(() => expect(app.device.sharedPdfs[0].html).toContain('¥110.00'))
})

test('a tablet shows a generated report beside the list', async () => {
  const { app } = await renderReports({ report: null, isTablet: true })

  await pressButton('Generate')

  expect(await findReportTitle()).toBeOnTheScreen()
  expect(app.getPathname()).toBe('/reports')
})
