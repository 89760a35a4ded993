import { fireEvent, screen } from '@testing-library/react-native'

import { enterText, pressButton, pressDialogButton } from '@dev/testing/controls'
import { pickDate } from '@dev/testing/pickDate'
import { renderWithServer } from '@dev/testing/renderApp'
import { createSteward } from '@dev/testing/serverAccounts'

const EXISTING_POLICY = {
  title: 'Warehouse notice',
  issuer: 'Zone administration',
  level: 'local',
  issuedOn: '2026-01-01',
  body: 'Import goods are stored separately.',
}

async function openLibrary() {
  const steward = await createSteward()
  const policy = await steward.client.post('/policies', EXISTING_POLICY)
  await renderWithServer({ account: steward, path: '/policies' })
  return { client: steward.client, policy, policyPath: `/policies/${policy.id}` }
}

async function editBody(body) {
  fireEvent.press(await screen.findByTestId('policy-row'))
  await pressButton('Edit')
  await enterText('Body', body)
}

test('an added policy ranks first for a word of its title and opens in full', async () => {
  await openLibrary()

  await pressButton('Add')
  await enterText('Title', 'Retail import list adjustment')
  fireEvent.changeText(screen.getByLabelText('Issuer'), 'Ministry of Finance')
  await pickDate('Issue date', '2025-03-01')
  fireEvent.changeText(
    screen.getByLabelText('Body'),
    'The list gains 29 items.\n\nIt applies from March.',
  )
  await pressButton('Save')
  fireEvent.changeText(await screen.findByRole('searchbox'), 'import')
  await screen.findByText('title matches first')

  const [firstRow, secondRow] = screen.getAllByTestId('policy-row')
  expect(firstRow).toHaveTextContent(
    /^Retail import list adjustment.*Ministry of Finance1 Mar 2025/,
  )
  expect(secondRow).toHaveTextContent(/^Warehouse notice/)

  fireEvent.press(firstRow)

  expect(await screen.findByText('The list gains 29 items.')).toBeOnTheScreen()
  expect(screen.getByText('It applies from March.')).toBeOnTheScreen()
})

test('a saved edit shows in the full text', async () => {
  await openLibrary()

  await editBody('My text')
  await pressButton('Save')

  expect(await screen.findByText('My text')).toBeOnTheScreen()
})

test('an edit replaces a newer version only after the steward has reviewed it', async () => {
  const { client, policy, policyPath } = await openLibrary()
  await editBody('My text')
  await client.put(policyPath, { ...policy, body: 'Newer text' })

  await pressButton('Save')
  await pressButton('Review the newer version')
  expect(await screen.findByText('Newer text')).toBeOnTheScreen()

  await pressButton('Replace it with mine')
  await screen.findByText('Policy saved')

  expect(await client.get(policyPath)).toMatchObject({ body: 'My text', version: 3 })
})

test('an edit of a deleted policy can be saved as a new policy', async () => {
  const { client, policyPath } = await openLibrary()
  await editBody('My text')
  await client.delete(policyPath)

  await pressButton('Save')
  await pressButton('Save as a new policy')

  expect(await screen.findByText('My text')).toBeOnTheScreen()
  expect(screen.getByText('1 policy')).toBeOnTheScreen()
})

test('a deleted policy leaves the list', async () => {
  await openLibrary()
  fireEvent.press(await screen.findByTestId('policy-row'))

  await pressButton('Delete')
  await pressDialogButton('Delete')

  expect(await screen.findByText('No policies yet')).toBeOnTheScreen()
})

test('a search without results says so', async () => {
  await openLibrary()

  fireEvent.changeText(await screen.findByRole('searchbox'), 'tariff')

  expect(await screen.findByText('No policy matches')).toBeOnTheScreen()
})
