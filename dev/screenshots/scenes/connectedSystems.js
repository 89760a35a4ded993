const { createSteward } = require('../../testing/serverAccounts')

const path = '/connected-systems'

async function fillKeyForm({ page, t }) {
  await page.getByRole('button', { name: t('connectedSystems.connect') }).click()
  await page.getByLabel(t('connectedSystems.name')).fill(t('connectedSystems.namePlaceholder'))
}

module.exports = [
  { name: 'connected-systems', path },
  { name: 'connected-systems-form', path, createAccount: createSteward, prepare: fillKeyForm },
  {
    name: 'connected-systems-key',
    path,
    createAccount: createSteward,
    async prepare({ page, t }) {
      await fillKeyForm({ page, t })
      await page.getByRole('button', { name: t('connectedSystems.createKey') }).click()
    },
  },
]
