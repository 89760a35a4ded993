import { fireEvent, screen } from '@testing-library/react-native'

import { renderWithServer } from '@dev/testing/renderApp'
import { addMember, createSteward } from '@dev/testing/serverAccounts'

async function renderAsGovernmentUser(path) {
  const steward = await createSteward()
  await steward.client.post('/policies', {
    title: 'Tax notice',
    issuer: 'Ministry of Finance',
    level: 'national',
    issuedOn: '2025-03-01',
    body: '## Scope',
  })
  return renderWithServer({ account: await addMember(steward, 'government'), path })
}

test('a government user reads policies without Add, Edit or Delete', async () => {
  await renderAsGovernmentUser('/policies')

  const policyRow = await screen.findByText('Tax notice')
  expect(screen.queryByRole('button', { name: 'Add' })).toBeNull()

  fireEvent.press(policyRow)

  expect(await screen.findByRole('heading', { name: 'Scope' })).toBeOnTheScreen()
  expect(screen.queryAllByRole('button', { name: /Edit|Delete/ })).toEqual([])
})

test('More hides Data import from a government user', async () => {
  await renderAsGovernmentUser('/more')

  expect(await screen.findByText('Sign out')).toBeOnTheScreen()
  expect(screen.queryByText('Data import')).toBeNull()
})

test.each(['/imports', '/policies/new', '/members'])('a link to %s is refused', async (path) => {
  await renderAsGovernmentUser(path)

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen()
})
