import { fireEvent, screen } from '@testing-library/react-native'

import { createStandInApi } from '@dev/stand-in'
import { enterText, pressButton, pressControl } from '@dev/testing/controls'
import { renderWithServer, renderWithStandIn } from '@dev/testing/renderApp'
import { createSteward } from '@dev/testing/serverAccounts'

const EMAIL = 'steward@example.com'
const PASSWORD = 'a long password'

async function submitPassword(email, password) {
  await enterText('E-mail', email)
  fireEvent.changeText(screen.getByLabelText('Password'), password)
  await pressButton('Sign in')
}

async function requestCode() {
  await enterText('E-mail', EMAIL)
  fireEvent.press(screen.getByRole('tab', { name: 'One-time code' }))
  await pressButton('Send code')
}

async function enterCode(code = '123456') {
  await enterText('6-digit code', code)
}

async function submitNewPassword(password) {
  await enterText('New password', password)
  await pressButton('Save password')
}

function findHomeTitle() {
  return screen.findByRole('heading', { name: 'Live' })
}

describe('password sign-in', () => {
  test('opens Home and keeps the tokens in the token storage', async () => {
    const steward = await createSteward()
    await steward.client.put('/auth/password', { newPassword: PASSWORD })
    const app = await renderWithServer()

    await submitPassword(`${steward.email} `, PASSWORD)

    expect(await findHomeTitle()).toBeOnTheScreen()
    expect(app.device.tokens).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
    })
  })

  test('shows wrong credentials beside the field', async () => {
    await renderWithServer()

    await submitPassword('unknown@example.com', PASSWORD)

    expect(await screen.findByRole('alert')).toHaveTextContent('The e-mail or password is wrong.')
  })

  test('sends nothing for a malformed address', async () => {
    const app = await renderWithStandIn({ isSignedIn: false })

    await submitPassword('steward', PASSWORD)

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an e-mail address/)
    expect(app.getRequests('POST /auth/login')).toEqual([])
  })

  test('can be repeated after a network error', async () => {
    const app = await renderWithStandIn({ isSignedIn: false })
    app.api.fail('GET /auth/me')
    await submitPassword(EMAIL, PASSWORD)
    await screen.findByText(/The server cannot be reached/)

    app.api.restore('GET /auth/me')
    await pressButton('Sign in')

    expect(await findHomeTitle()).toBeOnTheScreen()
  })
})

describe('one-time code sign-in', () => {
  test('accepts the right code after a wrong one', async () => {
    const app = await renderWithStandIn({ isSignedIn: false })
    app.api.refuse('POST /auth/code/verify', { status: 401, code: 'invalid_code' })
    await requestCode()
    await enterCode('000000')
    await screen.findByText('The code is wrong or has expired.')

    app.api.restore('POST /auth/code/verify')
    await enterCode()

    expect(await findHomeTitle()).toBeOnTheScreen()
  })

  test('says when a rate limit ends', async () => {
    const app = await renderWithStandIn({ isSignedIn: false })
    app.api.refuse('POST /auth/code/request', {
      status: 429,
      code: 'rate_limited',
      details: { retryAfterMinutes: 42 },
    })

    await requestCode()

    expect(await screen.findByRole('alert')).toHaveTextContent(/Try again in 42 min/)
  })

  test('offers to set a password when the account has none', async () => {
    const api = createStandInApi()
    api.state.profile.hasPassword = false
    const app = await renderWithStandIn({ api, isSignedIn: false })
    await requestCode()
    await enterCode()

    await submitNewPassword(PASSWORD)

    expect(await findHomeTitle()).toBeOnTheScreen()
    expect(app.getRequests('PUT /auth/password')[0].body).toEqual({ newPassword: PASSWORD })
  })
})

describe('password change', () => {
  test('stores the tokens that replace the revoked ones', async () => {
    const app = await renderWithStandIn({ path: '/profile' })
    app.api.state.tokens = { ...app.api.state.tokens, refreshToken: 'new-refresh-token' }

    await enterText('Current password', 'the old password')
    await submitNewPassword(PASSWORD)

    expect(await screen.findByText(/Password saved/)).toBeOnTheScreen()
    expect(app.device.tokens.refreshToken).toBe('new-refresh-token')
  })

  test('accepts a one-time code instead of the current password', async () => {
    const app = await renderWithStandIn({ path: '/profile' })
    await pressButton('Confirm with a one-time code')
    await enterCode()

    await submitNewPassword(PASSWORD)

    await screen.findByText(/Password saved/)
    expect(app.getRequests('PUT /auth/password')[0].body).toEqual({ newPassword: PASSWORD })
  })
})

test('the language chosen before sign-in is kept after a restart', async () => {
  const app = await renderWithStandIn({ isSignedIn: false })

  await pressControl('radio', '简体中文')
  await app.restart()

  expect(await screen.findByRole('button', { name: '登录' })).toBeOnTheScreen()
})
