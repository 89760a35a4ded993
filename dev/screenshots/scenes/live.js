const { createSteward } = require('../../testing/serverAccounts')

const STALE_OFFSET_MS = 200_000

module.exports = [
  { name: 'live', path: '/' },
  {
    name: 'live-sources',
    path: '/',
    prepare: ({ page, t }) =>
      page.getByText(t('terms.source.mall'), { exact: true }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'live-stale',
    path: '/',
    async prepare({ page, t, setOffline }) {
      await page.getByText(t('live.exactTotal')).waitFor()
      await setOffline(true)
      await page.clock.setSystemTime(Date.now() + STALE_OFFSET_MS)
      await page.getByText(t('terms.stale')).first().waitFor()
    },
  },
  { name: 'live-empty', path: '/', createAccount: () => createSteward() },
]
