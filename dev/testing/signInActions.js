import { enterText, pressButton, pressControl } from './controls'
import { readOneTimeCode } from './serverAccounts'

/** Signs in with the code that the server mails to `email`, and declines to set a password. */
export async function signInWithCode(email) {
  await pressControl('tab', 'One-time code')
  await enterText('E-mail', email)
  await pressButton('Send code')
  await enterText('6-digit code', await readOneTimeCode(email))
  await pressButton('Not now')
}
