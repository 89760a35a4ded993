const { createSteward } = require('../../testing/serverAccounts')

const path = '/analysis'

function selectDimension(dimension) {
  return ({ page, t }) =>
    page.getByRole('tab', { name: t(`analysis.dimension.${dimension}`) }).click()
}

module.exports = [
  { name: 'analysis', path },
  { name: 'analysis-time', path, prepare: selectDimension('time') },
  { name: 'analysis-age-band', path, prepare: selectDimension('ageBand') },
  {
    name: 'analysis-category-detail',
    path,
    prepare: ({ page }) =>
      page.getByTestId('declining-categories').getByRole('button').first().click(),
  },
  {
    name: 'analysis-filter',
    path,
    prepare: ({ page, t }) => page.getByRole('button', { name: t('terms.filter.metric') }).click(),
  },
  {
    name: 'analysis-weak-points',
    path,
    prepare: ({ page }) => page.getByTestId('declining-categories').scrollIntoViewIfNeeded(),
  },
  {
    name: 'analysis-running-period',
    path,
    async prepare({ page, t }) {
      await page.getByRole('button', { name: t('terms.filter.period'), exact: true }).click()
      await page.getByTestId('option-picker').selectOption({ index: 0 })
      await page.getByRole('button', { name: t('ui.done') }).click()
    },
  },
  { name: 'analysis-empty', path, createAccount: () => createSteward() },
]
