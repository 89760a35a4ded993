const { createSteward } = require('../../testing/serverAccounts')

const NEWCOMER = { path: '/', login: 'newcomer@example.com' }

async function createStewardOfTwoZones() {
  const steward = await createSteward({
    name: 'Eastern Airport Comprehensive Bonded Zone and Cross-Border Logistics Park',
  })
  await steward.client.post('/zones', {
    name: '西港综合保税区',
    currency: 'USD',
    timeZone: 'Asia/Urumqi',
  })
  return steward
}

module.exports = [
  { name: 'zone-create', ...NEWCOMER },
  {
    name: 'zone-time-zone-search',
    ...NEWCOMER,
    async prepare({ page, t }) {
      await page.getByRole('button', { name: t('zones.timeZone') }).click()
      await page.getByPlaceholder(t('ui.search')).fill('+08')
    },
  },
  { name: 'zone-settings', path: '/zone-settings' },
  { name: 'zone-switch', path: '/zones', createAccount: createStewardOfTwoZones },
]
