const { createEmail, readOneTimeCode } = require('../../testing/serverAccounts')

async function requestCode({ page, t }) {
  const email = createEmail()
  await page.getByRole('tab', { name: t('auth.oneTimeCode') }).click()
  await page.getByRole('textbox', { name: t('auth.email') }).fill(email)
  await page.getByRole('button', { name: t('auth.sendCode') }).click()
  return email
}

module.exports = [
  { name: 'sign-in', path: '/', login: null },
  {
    name: 'sign-in-error',
    path: '/',
    login: null,
    async prepare({ page, t }) {
      await page.getByRole('textbox', { name: t('auth.email') }).fill(createEmail())
      await page.getByRole('textbox', { name: t('auth.password') }).fill('wrong-password')
      await page.getByRole('button', { name: t('auth.signIn') }).click()
    },
  },
  {
    name: 'sign-in-code',
    path: '/',
    login: null,
    async prepare({ page, t }) {
      await requestCode({ page, t })
      await page.getByLabel(t('auth.code')).fill('481')
    },
  },
  {
    name: 'sign-in-set-password',
    path: '/',
    login: null,
    async prepare({ page, t }) {
      const email = await requestCode({ page, t })
      await page.getByLabel(t('auth.code')).fill(await readOneTimeCode(email))
    },
  },
]
