const { createSteward } = require('../../testing/serverAccounts')

async function openQuarterlyReport({ page }) {
  await page
    .getByRole('button', { name: /Q\d report|季度报告/ })
    .first()
    .click()
}

module.exports = [
  { name: 'reports', path: '/reports' },
  { name: 'reports-preview', path: '/reports', prepare: openQuarterlyReport },
  { name: 'reports-government', path: '/reports', login: 'government@example.com' },
  {
    name: 'reports-no-data',
    path: '/reports',
    createAccount: () => createSteward(),
    async prepare({ page, t }) {
      await page.getByRole('button', { name: t('reports.generate') }).click()
      await page.getByText(t('errors.no_data_for_period')).waitFor()
    },
  },
]
