const { createTranslator } = require('./translations')
const testLogins = require('../test-logins.json')
const { signInWithPassword } = require('../testing/serverAccounts')
const { buildStorageEntries } = require('../testing/storedSession')

const PREVIEW_URL = process.env.TALLYPORT_PREVIEW_URL ?? 'http://localhost:8081'
const DEFAULT_LOGIN = testLogins.logins.find(({ role }) => role === 'steward').email
const BUNDLE_TIMEOUT_MS = 300_000
const ACTION_TIMEOUT_MS = 20_000
const IDLE_DURATION_MS = 900
const IDLE_TIMEOUT_MS = 10_000

const BROWSER_MESSAGES = [
  // Chromium logs every error response, which scenes of error states cause on purpose.
  'Failed to load resource',
  // React Native Paper requests the native animation driver, which only a phone has.
  'Animated: `useNativeDriver` is not supported',
]

const accountsByEmail = new Map()

/** Returns the account that `scene` is signed in as, or null for a signed-out scene. */
async function getSceneAccount({ createAccount, login = DEFAULT_LOGIN }) {
  if (createAccount) return createAccount()
  if (login === null) return null
  if (!accountsByEmail.has(login))
    accountsByEmail.set(login, await signInWithPassword(login, testLogins.password))
  return accountsByEmail.get(login)
}

function buildStorageState(account, language) {
  const entries = [
    ...buildStorageEntries({ profile: account?.profile, language }),
    ['tallyport.tokens', JSON.stringify(account?.tokens ?? null)],
  ]
  const localStorage = entries.map(([name, value]) => ({ name, value }))
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] }
}

function collectWarnings(page) {
  const warnings = new Set()
  page.on('pageerror', (error) => warnings.add(error.message))
  page.on('console', (message) => {
    const isBrowserMessage = BROWSER_MESSAGES.some((text) => message.text().startsWith(text))
    if (['warning', 'error'].includes(message.type()) && !isBrowserMessage)
      warnings.add(message.text())
  })
  return warnings
}

/** Returns a function that waits until no request has been in progress for `IDLE_DURATION_MS`. */
function trackRequests(page) {
  let pendingCount = 0
  let lastActivityTime = Date.now()
  for (const [eventName, increment] of [
    ['request', 1],
    ['requestfinished', -1],
    ['requestfailed', -1],
  ]) {
    page.on(eventName, () => {
      pendingCount += increment
      lastActivityTime = Date.now()
    })
  }
  return async function waitUntilIdle() {
    lastActivityTime = Date.now()
    const deadline = Date.now() + IDLE_TIMEOUT_MS
    const isIdle = () => pendingCount === 0 && Date.now() - lastActivityTime > IDLE_DURATION_MS
    while (!isIdle() && Date.now() < deadline)
      await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 100)))
  }
}

function createSceneTools(page, language) {
  return {
    page,
    language,
    t: createTranslator(language),
    setOffline: (isOffline = true) =>
      page.evaluate(
        (eventName) => window.dispatchEvent(new Event(eventName)),
        isOffline ? 'offline' : 'online',
      ),
    async pickFile({ name, content }, openPicker) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()])
      await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) })
    },
  }
}

/** Writes one screenshot, also when the scene fails. Returns the warnings and errors. */
async function captureScene(browser, { scene, viewport, language, outputPath }) {
  const account = await getSceneAccount(scene)
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: viewport.width < 1000 ? 2 : 1,
    storageState: buildStorageState(account, language),
  })
  page.setDefaultTimeout(ACTION_TIMEOUT_MS)
  // Without Metro's sockets, a file that is saved during the capture does not reload the page.
  await page.routeWebSocket(/\/(hot|message)/, () => {})
  const warnings = collectWarnings(page)
  const waitUntilIdle = trackRequests(page)
  try {
    await page.goto(PREVIEW_URL + scene.path, { timeout: BUNDLE_TIMEOUT_MS })
    await page.locator('#root [role]').first().waitFor({ state: 'attached' })
    await waitUntilIdle()
    if (scene.prepare) {
      await scene.prepare({ ...createSceneTools(page, language), account })
      await waitUntilIdle()
    }
  } catch (error) {
    warnings.add(error.message)
  }
  await page.screenshot({ path: outputPath })
  await page.close()
  return [...warnings]
}

module.exports = { captureScene }
