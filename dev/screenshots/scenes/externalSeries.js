const path = '/external-series'

function searchSeries({ page, t }) {
  return page.getByLabel(t('externalSeries.search')).fill('Japan')
}

module.exports = [
  { name: 'external-series', path },
  { name: 'external-series-search', path, prepare: searchSeries },
  {
    name: 'external-series-detail',
    path,
    async prepare({ page, t }) {
      await searchSeries({ page, t })
      await page.getByRole('button', { name: /Japanese Yen|日元/ }).click()
    },
  },
]
