import { fireEvent, screen } from '@testing-library/react-native'

import { enterText, pressButton, pressDialogButton } from '@dev/testing/controls'
import { renderWithStandIn } from '@dev/testing/renderApp'

async function submitKeyForm(name) {
  const app = await renderWithStandIn({ path: '/connected-systems' })
  await pressButton('Connect a system')
  await enterText('System name', name)
  fireEvent.press(screen.getByRole('tab', { name: 'Mall' }))
  await pressButton('Create key')
  return app
}

test('a key is created for the chosen source', async () => {
  const app = await submitKeyForm('Shop')
  await screen.findByText('tp_test_key')

  expect(app.getRequests('POST /ingest-keys')[0].body).toEqual({ name: 'Shop', source: 'mall' })
})

test('a new key can be copied', async () => {
  const app = await submitKeyForm('Shop')

  await pressButton('Copy key')
  await screen.findByText('Copied')

  expect(app.device.clipboardText).toBe('tp_test_key')
})

test('a blank name is refused', async () => {
  await submitKeyForm('  ')

  expect(await screen.findByText('Enter a name for the system.')).toBeOnTheScreen()
})

test('the key is not shown after its sheet is closed', async () => {
  await submitKeyForm('Shop')

  await pressButton('I have saved the key')

  await screen.findByText('Never used')
  expect(screen.queryByText('tp_test_key')).not.toBeOnTheScreen()
})

test('a key is revoked after a confirmation', async () => {
  await submitKeyForm('Shop')
  await pressButton('I have saved the key')

  await pressButton('Revoke Shop')
  await pressDialogButton('Revoke')

  expect(await screen.findByText('No system is connected')).toBeOnTheScreen()
})
