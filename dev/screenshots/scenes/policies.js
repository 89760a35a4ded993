const { createSteward } = require('../../testing/serverAccounts')

const SAMPLE_POLICY = {
  title: '综合保税区跨境电子商务管理办法（示例）',
  issuer: '示例综合保税区管理委员会',
  level: 'local',
  issuedOn: '2025-03-01',
  keywords: ['保税仓储', '1210'],
  body: `## 第一章 总则

**第一条：**为规范综合保税区内的跨境电子商务活动，制定本办法。详见[示例网站](https://example.com)。

1. 企业应当如实申报。
2. 保税货物应当单独存放。
   - 建立电子账册

> 本文仅为示例。

| 品类 | 税率 | 单次限值 | 年度限值 | 备注 |
| --- | --: | --: | --: | --- |
| 母婴用品 | 9.1% | 5,000 | 26,000 | 网购保税 |`,
}

async function createStewardWithPolicy() {
  const steward = await createSteward()
  await steward.client.post('/policies', SAMPLE_POLICY)
  return steward
}

async function searchPolicies({ page }, keyword) {
  await page.getByRole('searchbox').fill(keyword)
  await page.waitForResponse(/keyword=/)
}

async function openEditForm({ page, t }) {
  await page.getByTestId('policy-row').click()
  await page.getByRole('button', { name: t('ui.edit') }).click()
}

async function causeConflict({ page, t, account: { client } }) {
  await openEditForm({ page, t })
  await page.getByLabel(t('policies.fields.issuer')).fill('示例海关')
  const { items } = await client.get('/policies')
  await client.put(`/policies/${items[0].id}`, { ...SAMPLE_POLICY, version: 1 })
  await page.getByRole('button', { name: t('ui.save') }).click()
}

module.exports = [
  { name: 'policies-list', path: '/policies' },
  {
    name: 'policies-search',
    path: '/policies',
    prepare: (scene) => searchPolicies(scene, 'import'),
  },
  {
    name: 'policies-no-match',
    path: '/policies',
    prepare: (scene) => searchPolicies(scene, 'xyz'),
  },
  { name: 'policies-empty', path: '/policies', createAccount: () => createSteward() },
  {
    name: 'policy-detail',
    path: '/policies',
    createAccount: createStewardWithPolicy,
    async prepare(scene) {
      await searchPolicies(scene, '保税')
      await scene.page.getByTestId('policy-row').click()
    },
  },
  {
    name: 'policy-edit',
    path: '/policies',
    createAccount: createStewardWithPolicy,
    prepare: openEditForm,
  },
  {
    name: 'policy-preview',
    path: '/policies',
    createAccount: createStewardWithPolicy,
    async prepare({ page, t }) {
      await openEditForm({ page, t })
      await page.getByText(t('policies.preview')).click()
    },
  },
  {
    name: 'policy-conflict',
    path: '/policies',
    createAccount: createStewardWithPolicy,
    prepare: causeConflict,
  },
  {
    name: 'policy-conflict-review',
    path: '/policies',
    createAccount: createStewardWithPolicy,
    async prepare(scene) {
      await causeConflict(scene)
      await scene.page.getByText(scene.t('policies.reviewNewerVersion')).click()
    },
  },
  {
    name: 'policy-new',
    path: '/policies/new',
    prepare: ({ page, t }) => page.getByRole('button', { name: t('ui.save') }).click(),
  },
]
