import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { createStandInApi } from '@dev/stand-in'
import { SAMPLE_POLICY } from '@dev/stand-in/routes/policies'
import {
  chooseFilterOption,
  enterText,
  pressButton,
  pressControl,
  pressDialogButton,
} from '@dev/testing/controls'
import { renderWithStandIn } from '@dev/testing/renderApp'

const POLICY_PATH = `/policies/${SAMPLE_POLICY.id}`

async function openEditForm() {
  const app = await renderWithStandIn({ path: POLICY_PATH })
  await pressButton('Edit')
  await enterText('Body', '## New section')
  return app
}

describe('search', () => {
  test('sends the level and year filters', async () => {
    const app = await renderWithStandIn({ path: '/policies' })

    await chooseFilterOption('Level', 'local')
    await chooseFilterOption('Year', '2025')

    expect(app.getRequests('GET /policies').at(-1).query).toMatchObject({
      level: 'local',
      year: '2025',
    })
  })

  test('sends one Chinese character but not one letter', async () => {
    const app = await renderWithStandIn({ path: '/policies' })

    for (const keyword of ['a', '税']) {
      fireEvent.changeText(screen.getByRole('searchbox'), keyword)
      await app.advanceTime(300)
    }

    expect(app.getRequests('GET /policies').flatMap(({ query }) => query.keyword ?? [])).toEqual([
      '税',
    ])
  })

  test('appends the next page at the end of the list', async () => {
    const api = createStandInApi()
    api.state.nextPolicyOffset = 1
    const app = await renderWithStandIn({ api, path: '/policies' })
    const firstRow = await screen.findByTestId('policy-row')
    api.state.policy = { ...SAMPLE_POLICY, id: 'second-policy', title: 'Second notice' }
    api.state.nextPolicyOffset = null

    fireEvent(firstRow, 'endReached')

    await waitFor(() => expect(screen.getAllByTestId('policy-row')).toHaveLength(2))
    expect(app.getRequests('GET /policies').map(({ query }) => query.offset)).toEqual([0, 1])
  })

  test('does not show earlier results for a new search while offline', async () => {
    const app = await renderWithStandIn({ path: '/policies' })
    await screen.findByText(SAMPLE_POLICY.title)
    await app.setOnline(false)

    fireEvent.changeText(screen.getByRole('searchbox'), 'tariff')
    await app.advanceTime(300)

    expect(screen.queryByText(SAMPLE_POLICY.title)).toBeNull()
  })

  test('shows the full text beside the list on a tablet', async () => {
    await renderWithStandIn({ path: '/policies', isTablet: true })

    expect(await screen.findByText('This notice applies to retail imports.')).toBeOnTheScreen()
    expect(screen.getByTestId('policy-row')).toBeSelected()
  })
})

describe('a law of 100 KB', () => {
  beforeEach(async () => {
    const api = createStandInApi()
    const articles = `${'海关依法实施监管。'.repeat(8)}\n`.repeat(500)
    api.state.policy = { ...SAMPLE_POLICY, body: `${articles}\n## 附则\n\n知识产权另行规定。` }
    const app = await renderWithStandIn({ api, path: '/policies' })
    await app.openLink({ pathname: POLICY_PATH, params: { highlight: '知识产权' } })
  })

  test('renders only its first articles at once', async () => {
    expect((await screen.findAllByText(/海关依法/)).length).toBeLessThan(50)
  })

  test('shows a match near its end, highlighted and under its heading', async () => {
    await pressControl('tab', 'Matches (1)')

    expect(screen.getByRole('heading', { name: '附则' })).toBeOnTheScreen()
    expect(screen.getByTestId('highlight')).toHaveTextContent('知识产权')
  })
})

describe('form', () => {
  test('names each missing field and sends nothing', async () => {
    const app = await renderWithStandIn({ path: '/policies/new' })

    await pressButton('Save')

    expect((await screen.findAllByRole('alert')).map(({ props }) => props.children)).toEqual([
      'Enter the title.',
      'Enter the issuer.',
      'Choose the issue date.',
      'Enter the text of the policy.',
    ])
    expect(app.getRequests('POST /policies')).toEqual([])
  })

  test('previews the typed Markdown', async () => {
    await openEditForm()

    await pressButton('Preview')

    expect(await screen.findByRole('heading', { name: 'New section' })).toBeOnTheScreen()
  })

  test('asks before discarding typed text', async () => {
    const app = await openEditForm()

    await app.goBack()
    await pressDialogButton('Keep editing')

    expect(screen.getByLabelText('Body')).toHaveDisplayValue('## New section')
  })

  test('keeps the typed text after a failed save', async () => {
    const { api } = await openEditForm()
    api.fail('PUT /policies/{policy_id}')

    await pressButton('Save')

    expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Body')).toHaveDisplayValue('## New section')
  })

  test('cannot be saved while offline', async () => {
    const app = await openEditForm()

    await app.setOnline(false)

    await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled())
  })
})
