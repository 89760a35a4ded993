import { execFileSync } from 'node:child_process'

import { screen, waitFor } from '@testing-library/react-native'

import {
  chooseFilterOption,
  pressButton,
  pressControl,
  pressDialogButton,
} from '@dev/testing/controls'
import { renderWithServer } from '@dev/testing/renderApp'
import { addMember, createSteward, importCsv } from '@dev/testing/serverAccounts'
import { buildTradeCsv } from '@dev/testing/tradeCsv'

const MARKUP_CATEGORY = '<b>A</b> | B'
const TRADE_CSV = buildTradeCsv([
  '2024-05-10,import,customs,10,8000,5,700,Toys,25-34',
  '2025-02-10,import,customs,20,12500,5,1000,Toys,25-34',
  '2025-04-10,import,customs,10,6000,5,500,Toys,25-34',
  '2025-05-10,export,customs,5,3000,5,0,Tea,35-44',
  `2025-06-10,import,customs,1,1000,5,90,${MARKUP_CATEGORY},<18`,
])

async function createStewardWithData(zoneFields) {
  const steward = await createSteward(zoneFields)
  await importCsv(steward, TRADE_CSV)
  return steward
}

/** Shares the open report, and prints the HTML that the device received with Chromium. */
async function shareAndPrintPdf({ device }) {
  await pressButton('Share as PDF')
  await waitFor(() => expect(device.sharedPdfs).toHaveLength(1))
  const [{ html, fileName }] = device.sharedPdfs
  const output = execFileSync(process.execPath, [require.resolve('@dev/testing/printHtml')], {
    input: html,
  })
  const { width, height, pageTexts } = JSON.parse(output)
  // A font maps some glyphs back to radicals, such as U+2F49 for 月, which NFKC undoes.
  const text = pageTexts.join('\n').normalize('NFKC')
  return { fileName, text, pageSize: [width, height].map(Math.round) }
}

test('the PDF of a Q2 report has the totals, the changes and the top categories', async () => {
  const app = await renderWithServer({ account: await createStewardWithData(), path: '/reports' })

  await pressControl('tab', 'Quarter')
  await chooseFilterOption('Period', '2025-Q2')
  await pressButton('Generate')
  const { fileName, pageSize, text } = await shareAndPrintPdf(app)

  expect(fileName).toBe('2025-Q2 quarterly report v1 - Test Zone.pdf')
  expect(pageSize).toEqual([595, 842])
  expect(text).toContain('Goods value ¥10,000.00 ▲ 25.0% ▼ 20.0%\nOrders 16 ▲ 60.0% ▼ 20.0%')
  expect(text).toContain('Toys 6,000.00 60.0% ▼ 25.0% ▼ 52.0%\nTea 3,000.00 30.0% — —')
})

test('a government member shares a Chinese PDF, in which names stay text', async () => {
  const steward = await createStewardWithData({ name: '<i>*郑州*</i>' })
  await steward.client.post('/reports', {
    periodType: 'quarter',
    periodKey: '2025-Q2',
    language: 'zh',
  })
  const app = await renderWithServer({
    account: await addMember(steward, 'government'),
    path: '/reports',
  })

  await pressButton(/2025 Q2 report/)
  const { text } = await shareAndPrintPdf(app)

  expect(text).toContain('<i>*郑州*</i>')
  expect(text).toContain(`${MARKUP_CATEGORY} 1,000.00 10.0% — —`)
  expect(text).toContain('货值 1.00万元 ▲ 25.0% ▼ 20.0%')
  expect(text).toMatch(/4月 5月 6月\s+元\s+进口 出口/)
})

test('a period without data is refused', async () => {
  await renderWithServer({ account: await createSteward(), path: '/reports' })

  await pressButton('Generate')

  expect(await screen.findByText('No data for period')).toBeOnTheScreen()
  expect(await screen.findByText('No reports yet')).toBeOnTheScreen()
})

test.each([false, true])('a deleted report leaves the list (isTablet: %s)', async (isTablet) => {
  const steward = await createStewardWithData()
  await steward.client.post('/reports', { periodType: 'year', periodKey: '2024' })
  await renderWithServer({ account: steward, path: '/reports', isTablet })
  await pressButton(/2024 report/)

  await pressButton('Delete report')
  await pressDialogButton('Delete')

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen()
  expect(screen.queryByText('Full year 2024')).toBeNull()
})
