const { buildMonthlyTotalsCsv } = require('../../testing/monthlyTotalsCsv')
const { createSteward, importCsv } = require('../../testing/serverAccounts')

const path = '/forecast'

async function createStewardWithHistory(monthCount) {
  const steward = await createSteward()
  await importCsv(steward, buildMonthlyTotalsCsv(monthCount), 'macro')
  return steward
}

function scrollToHeading(key) {
  return ({ page, t }) =>
    page.getByRole('heading', { name: t(key) }).evaluate((element) => element.scrollIntoView())
}

module.exports = [
  { name: 'forecast', path },
  {
    name: 'forecast-recent',
    path,
    async prepare({ page, t }) {
      await page
        .getByRole('tab', { name: t('forecast.chart.recentHistory', { total: 24 }) })
        .click()
      const chart = page.getByRole('slider', { name: t('forecast.chart.label') })
      const { width } = await chart.boundingBox()
      await chart.click({ position: { x: width - 40, y: 100 } })
    },
  },
  { name: 'forecast-drivers', path, prepare: scrollToHeading('forecast.drivers.title') },
  { name: 'forecast-model', path, prepare: scrollToHeading('forecast.model.title') },
  { name: 'forecast-short-history', path, createAccount: () => createStewardWithHistory(60) },
  {
    name: 'forecast-running',
    path,
    createAccount: () => createStewardWithHistory(72),
    prepare: ({ page, t }) => page.getByRole('button', { name: t('forecast.run.start') }).click(),
  },
]
