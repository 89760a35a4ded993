const { addMember, createSteward } = require('../../testing/serverAccounts')

const INVITED_EMAIL = 'cross-border.statistics.office@commerce.example.com'

async function createStewardWithMembers() {
  const steward = await createSteward()
  const removedMember = await addMember(steward, 'enterprise')
  await steward.client.delete(`/members/${removedMember.memberId}`)
  await steward.client.post('/members', { email: INVITED_EMAIL, role: 'government' })
  return steward
}

module.exports = [
  { name: 'members', path: '/members', createAccount: createStewardWithMembers },
  {
    name: 'members-invited',
    path: '/members',
    createAccount: createStewardWithMembers,
    prepare: ({ page }) => page.getByText(INVITED_EMAIL).click(),
  },
  {
    name: 'members-invitation',
    path: '/members',
    async prepare({ page, t }) {
      await page.getByText(t('members.invite')).click()
      await page.getByRole('textbox').fill('operator@example.com')
      await page.getByRole('button', { name: t('members.sendInvitation') }).click()
      await page.getByText(t('errors.member_exists')).waitFor()
    },
  },
]
