import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { enterText, pressButton, pressControl, pressDialogButton } from '@dev/testing/controls'
import { renderWithServer, renderWithStandIn } from '@dev/testing/renderApp'
import { addMember, createEmail, createSteward } from '@dev/testing/serverAccounts'
import { signInWithCode } from '@dev/testing/signInActions'

function getMemberRow(email) {
  return screen.getByRole('button', { name: new RegExp(email) })
}

async function openMember(email) {
  fireEvent.press(await screen.findByText(email))
}

test('an invited user reaches Home with a code, and is signed out at the refresh after removal', async () => {
  const steward = await createSteward()
  const email = createEmail()
  await renderWithServer({ account: steward, path: '/members' })
  await pressButton('Invite a member')
  await enterText('E-mail', email)
  await pressButton('Send invitation')
  await screen.findByText('Invited')
  screen.unmount()

  const app = await renderWithServer()
  await signInWithCode(email)
  expect(await screen.findByText('No records today')).toBeOnTheScreen()

  const { items } = await steward.client.get('/members')
  await steward.client.delete(`/members/${items.find((member) => member.email === email).id}`)
  await app.openLink('/policies')

  expect(await screen.findByText(/Your access has been removed/)).toBeOnTheScreen()
  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'))
  expect(app.getRequests('POST /auth/refresh')).toHaveLength(1)
  expect(app.device.tokens).toBeNull()
})

test('a changed role shows in the list', async () => {
  await renderWithStandIn({ path: '/members' })

  await openMember('invited@example.com')
  await pressControl('radio', 'Government viewer')
  await pressButton('Save role')

  await waitFor(() => expect(getMemberRow('invited@')).toHaveTextContent(/Government viewer/))
})

test('a removed member stays in the list as removed', async () => {
  await renderWithStandIn({ path: '/members' })

  await openMember('invited@example.com')
  await pressButton('Remove')
  await pressDialogButton('Remove')

  await waitFor(() => expect(getMemberRow('invited@')).toHaveTextContent(/Removed/))
})

test('an invitation is resent in the language of the app', async () => {
  const app = await renderWithStandIn({ path: '/members', language: 'zh' })

  await openMember('invited@example.com')
  await pressButton('重发邀请')

  await screen.findByText('已向 invited@example.com 发送邀请')
  expect(app.getRequests('POST /members/{member_id}/resend')).toMatchObject([
    { body: { language: 'zh' } },
  ])
})

test('a failed invitation shows its cause and keeps the address', async () => {
  const { api } = await renderWithStandIn({ path: '/members', isTablet: true })
  api.refuse('POST /members', { status: 503, code: 'mail_unavailable' })

  fireEvent.changeText(screen.getByLabelText('E-mail'), 'new@example.com')
  await pressButton('Send invitation')

  expect(await screen.findByText(/E-mail cannot be sent right now/)).toBeOnTheScreen()
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('new@example.com')
})

describe('a steward who gives up the role', () => {
  async function demoteSelf(steward) {
    const app = await renderWithServer({ account: steward, path: '/members' })
    await openMember(steward.email)
    await pressControl('radio', 'Operator analyst')
    await pressButton('Save role')
    await pressDialogButton('Save role')
    return app
  }

  test('is refused as the last steward', async () => {
    await demoteSelf(await createSteward())

    expect(await screen.findByText(/The zone needs a data steward/)).toBeOnTheScreen()
  })

  test('returns to Home when another steward remains', async () => {
    const steward = await createSteward()
    await addMember(steward, 'steward')

    const app = await demoteSelf(steward)

    await waitFor(() => expect(app.getPathname()).toBe('/'))
  })
})
