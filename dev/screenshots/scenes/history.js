const { createSteward } = require('../../testing/serverAccounts')

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click()
}

function selectChartPoint(page) {
  return page.getByRole('slider').click({ position: { x: 240, y: 100 } })
}

module.exports = [
  { name: 'history', path: '/history' },
  {
    name: 'history-line',
    path: '/history',
    async prepare({ page, t }) {
      await pressButton(page, t('history.showChart.line'))
      await selectChartPoint(page)
    },
  },
  {
    name: 'history-days',
    path: '/history',
    async prepare({ page, t }) {
      await selectChartPoint(page)
      await page.getByText(t('history.drillDown.month')).click()
    },
  },
  {
    name: 'history-table',
    path: '/history',
    prepare: ({ page, t }) =>
      page.getByLabel(t('ui.shareCsv')).evaluate((element) => element.scrollIntoView()),
  },
  {
    name: 'history-range',
    path: '/history',
    prepare: ({ page, t }) => pressButton(page, t('history.range.title')),
  },
  { name: 'history-empty', path: '/history', createAccount: () => createSteward() },
]
