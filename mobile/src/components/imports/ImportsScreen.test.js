import { screen, waitFor } from '@testing-library/react-native'

import { i18n } from '@/locales'
import { createStandInApi } from '@dev/stand-in'
import { chooseFilterOption, pressButton, pressDialogButton } from '@dev/testing/controls'
import { chooseCsvFile } from '@dev/testing/importActions'
import { renderWithServer, renderWithStandIn } from '@dev/testing/renderApp'
import { createSteward, importCsv } from '@dev/testing/serverAccounts'
import { buildTradeCsv } from '@dev/testing/tradeCsv'

const COMMIT_ROUTE = 'POST /imports/{batch_id}/commit'
const CSV_TEXT = buildTradeCsv(['2026-03-02,import,customs,1,100,1,1,Café,25-34'])

describe('with the server', () => {
  async function previewFile(content, { committedCsv } = {}) {
    const account = await createSteward()
    if (committedCsv) await importCsv(account, committedCsv, 'trade', 'earlier.csv')
    const app = await renderWithServer({ account, path: '/imports' })
    await chooseCsvFile(app, { content })
    return app
  }

  test('a commit updates the figures of a screen that was already open', async () => {
    const app = await renderWithServer({ account: await createSteward(), path: '/history' })
    await screen.findByText('No zone data yet')
    await app.openLink('/imports')
    await chooseCsvFile(app, { content: CSV_TEXT })

    await pressButton('Commit 1 row')
    await screen.findByRole('button', { name: /customs\.csv/ })
    await app.goBack()

    expect(await screen.findAllByText(/^¥100/)).not.toHaveLength(0)
  })

  test('a file without required columns is refused with their names', async () => {
    await previewFile(CSV_TEXT.replace('freightKg,taxPaid', 'a,b'))

    expect(await screen.findByText(/columns are missing: freightKg, taxPaid/)).toBeOnTheScreen()
  })

  test('choosing another encoding reads the file again', async () => {
    await previewFile(CSV_TEXT)
    await screen.findByText('UTF-8')

    await chooseFilterOption('Encoding', 'windows-1252')

    expect(await screen.findAllByText(/^CafÃ/)).not.toHaveLength(0)
  })

  test('an overlap with another counted source is reported before the commit', async () => {
    await previewFile(CSV_TEXT.replace('customs', 'mall'), { committedCsv: CSV_TEXT })

    expect(await screen.findByText(/^1 row has the same .* as Customs records/)).toBeOnTheScreen()
  })

  test('the rejected rows name the conflicting file and are shared as CSV', async () => {
    const app = await previewFile(CSV_TEXT, { committedCsv: CSV_TEXT })

    await pressButton('All rejected rows')
    await pressButton('Share as CSV')

    expect(screen.getByText(/^Repeats a row of earlier\.csv.*recordId/)).toBeOnTheScreen()
    await waitFor(() => expect(app.device.sharedFiles).toHaveLength(1))
    expect(app.device.sharedFiles[0].text).toMatch(/^\uFEFFoccurredAt.*Café.*earlier\.csv/s)
  })
})

describe('with the stand-in', () => {
  async function previewFile({ api = createStandInApi(), content = CSV_TEXT } = {}) {
    const app = await renderWithStandIn({ api, path: '/imports' })
    await chooseCsvFile(app, { content })
    return app
  }

  test('the first rows are shown while the upload is in progress', async () => {
    const api = createStandInApi()
    api.delay('POST /imports/preview', 60_000)

    await previewFile({ api })

    expect(await screen.findByText('Café')).toBeOnTheScreen()
    expect(screen.getByRole('progressbar', { name: 'Uploading 0%' })).toBeOnTheScreen()
  })

  test('a file over 10 MB is refused without an upload', async () => {
    const app = await previewFile({ content: new Uint8Array(10 * 1024 * 1024 + 1) })

    expect(await screen.findByText(/customs\.csv is larger than 10 MB/)).toBeOnTheScreen()
    expect(app.getRequests('POST /imports/preview')).toEqual([])
  })

  test('a file without a valid row cannot be committed', async () => {
    const api = createStandInApi()
    api.state.importPreview.rowsOk = 0

    await previewFile({ api })

    expect(await screen.findByRole('button', { name: 'Commit 0 rows' })).toBeDisabled()
  })

  test('progress replaces the button during a commit', async () => {
    const { api } = await previewFile()
    api.delay(COMMIT_ROUTE, 60_000)

    await pressButton('Commit 1 row')

    expect(await screen.findByRole('progressbar', { name: 'Importing 1 row…' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Commit 1 row' })).not.toBeOnTheScreen()
  })

  test('a failed commit can be repeated', async () => {
    const { api } = await previewFile()
    api.refuse(COMMIT_ROUTE, { status: 503, code: 'database_unavailable' })
    await pressButton('Commit 1 row')
    await screen.findByText(/cannot reach its database/)

    api.restore(COMMIT_ROUTE)
    await pressButton('Commit 1 row')

    expect(await screen.findByText('1 row imported')).toBeOnTheScreen()
  })

  test('a commit that fails after its screen was closed is reported', async () => {
    const app = await previewFile()
    app.api.delay(COMMIT_ROUTE, Infinity)
    await pressButton('Commit 1 row')

    await app.goBack()
    await app.advanceTime(300_000)

    expect(await screen.findByText(i18n.t('errors.timeout'))).toBeOnTheScreen()
  })

  test('an expired preview is uploaded again without picking the file', async () => {
    const app = await previewFile()
    app.api.refuse(COMMIT_ROUTE, { status: 410, code: 'preview_expired' })
    await pressButton('Commit 1 row')

    await pressButton('Check the file again')

    expect(await screen.findByRole('button', { name: 'Commit 1 row' })).toBeEnabled()
    expect(app.getRequests('POST /imports/preview')).toHaveLength(2)
  })

  test('cancelling the confirmation keeps the batch', async () => {
    const app = await previewFile()
    await pressButton('Commit 1 row')
    await pressButton(/customs\.csv/)
    await pressButton('Delete batch')

    await pressDialogButton('Cancel')
    await app.advanceTime(1000)

    expect(app.getRequests('DELETE /imports/{batch_id}')).toEqual([])
  })

  test('the template has the selected type and the language of the app', async () => {
    const app = await renderWithStandIn({ path: '/imports?type=macro', language: 'zh' })

    await pressButton('模板')

    await waitFor(() => expect(app.device.sharedFiles).toHaveLength(1))
    expect(app.getRequests('GET /imports/template')).toMatchObject([
      { query: { type: 'macro', language: 'zh' } },
    ])
  })

  test('no file can be chosen while offline', async () => {
    const app = await renderWithStandIn({ path: '/imports' })

    await app.setOnline(false)

    expect(await screen.findByRole('button', { name: 'Choose CSV file' })).toBeDisabled()
  })
})
