const { createSteward, importCsv } = require('../../testing/serverAccounts')
const { buildTradeCsv } = require('../../testing/tradeCsv')

const FILE = {
  name: 'customs-2026-03-02.csv',
  content: buildTradeCsv([
    '2026-03-02 00:04,import,customs,3,612.40,2.4,55.73,Beauty and skin care,25-34',
    '2026-03-02 00:09,export,customs,1,88.00,0.6,0,Clothing and bags,18-24',
    '2026-03-02 00:15,import,customs,2,-240.00,1.8,21.84,Mother and baby,25-34',
    '2026-03-02 00:21,import,customs,6,1290.75,5.2,117.46,Health supplements,45-54',
    '2026-03-02 00:26,export,customs,2,301.10,1.1,0,Electronics,35-44',
    '02/03/2026 00:33,import,customs,1,199.00,0.9,18.11,Food and drink,55+',
    '2026-03-02 00:41,import,customs,4,846.20,3.3,77.00,Mother and baby,25-34',
    '2026-03-02 00:41,import,customs,4,846.20,3.3,77.00,Mother and baby,25-34',
  ]),
}

async function createStewardWithBatch() {
  const steward = await createSteward()
  await importCsv(steward, FILE.content, 'trade', FILE.name)
  return steward
}

function chooseFile({ page, t, pickFile }, file) {
  return pickFile(file, () => page.getByRole('button', { name: t('imports.chooseFile') }).click())
}

function openBatch({ page }) {
  return page.getByText(FILE.name).click()
}

module.exports = [
  { name: 'imports', path: '/imports' },
  {
    name: 'imports-preview',
    path: '/imports',
    createAccount: createSteward,
    prepare: (tools) => chooseFile(tools, FILE),
  },
  {
    name: 'imports-preview-rows',
    path: '/imports',
    createAccount: createSteward,
    async prepare(tools) {
      await chooseFile(tools, FILE)
      await tools.page
        .getByRole('button', { name: tools.t('imports.allRejectedRows') })
        .evaluate((element) => element.scrollIntoView())
    },
  },
  {
    name: 'imports-invalid-file',
    path: '/imports',
    prepare: (tools) =>
      chooseFile(tools, {
        name: 'sales.csv',
        content: 'occurredAt,category,goodsValue\n2026-03-02,Toys,5',
      }),
  },
  {
    name: 'imports-batch',
    path: '/imports',
    createAccount: createStewardWithBatch,
    prepare: openBatch,
  },
  {
    name: 'imports-rejected-rows',
    path: '/imports',
    createAccount: createStewardWithBatch,
    async prepare({ page, t }) {
      await openBatch({ page })
      await page.getByRole('button', { name: t('imports.allRejectedRows') }).click()
    },
  },
]
