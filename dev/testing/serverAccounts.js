/** Prepares users, zones and data over HTTP. CommonJS, so that screenshot scenes can use it too. */
const { randomUUID } = require('node:crypto')
const { setTimeout: sleep } = require('node:timers/promises')

// The React Native presets resolve `axios` to a build without the Node.js HTTP adapter.
const axios = require('axios/dist/node/axios.cjs')

const API_URL = process.env.TALLYPORT_API_URL ?? 'http://127.0.0.1:8000'
const POLL_INTERVAL_MS = 50
const POLL_TIMEOUT_MS = 90_000

const nodeHttpAdapter = axios.getAdapter('http')

function httpAdapter(config) {
  return nodeHttpAdapter({ ...config, proxy: false })
}

function createClient(config) {
  const client = axios.create({ baseURL: API_URL, adapter: httpAdapter, ...config })
  client.interceptors.response.use(
    (response) => response.data,
    (error) => {
      const cause = error.response ? JSON.stringify(error.response.data) : error.message
      throw new Error(`The request to ${API_URL}${error.config?.url} failed: ${cause}`)
    },
  )
  return client
}

const anonymousClient = createClient()

async function waitUntil(getResult, description) {
  for (let elapsedMs = 0; elapsedMs < POLL_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    const result = await getResult()
    if (result) return result
    await sleep(POLL_INTERVAL_MS)
  }
  throw new Error(`Timed out after ${POLL_TIMEOUT_MS} ms waiting for ${description}.`)
}

function waitForServer() {
  const isHealthy = () =>
    anonymousClient.get('/health').then(
      () => true,
      () => false,
    )
  return waitUntil(isHealthy, `the server at ${API_URL}`)
}

function createEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`
}

async function listMails(email) {
  const { items } = await anonymousClient.get('/dev/mail', { params: { email } })
  return items
}

/** Waits for the code mailed to `email`. The oldest `earlierMailCount` mails are ignored. */
function readOneTimeCode(email, earlierMailCount = 0) {
  return waitUntil(async () => {
    const mails = await listMails(email)
    return mails.length > earlierMailCount && mails[0].body.match(/\b\d{6}\b/)?.[0]
  }, `a one-time code for ${email}`)
}

/** Returns `{email, tokens, profile, zone, client}`. `client` adds the token and the zone's id. */
async function loadAccount(tokens) {
  const headers = { Authorization: `Bearer ${tokens.accessToken}` }
  const profile = await anonymousClient.get('/auth/me', { headers })
  const [zone] = profile.zones
  const client = createClient({ headers, params: { zoneId: zone?.id } })
  return { email: profile.email, tokens, profile, zone, client }
}

async function signInWithPassword(email, password) {
  return loadAccount(await anonymousClient.post('/auth/login', { email, password }))
}

async function signUp(email = createEmail()) {
  await waitForServer()
  const earlierMails = await listMails(email)
  await anonymousClient.post('/auth/code/request', { email })
  const code = await readOneTimeCode(email, earlierMails.length)
  return loadAccount(await anonymousClient.post('/auth/code/verify', { email, code }))
}

async function createSteward(zoneFields) {
  const { client, tokens } = await signUp()
  await client.post('/zones', {
    name: 'Test Zone',
    currency: 'CNY',
    timeZone: 'Asia/Shanghai',
    ...zoneFields,
  })
  return loadAccount(tokens)
}

/** Invites a new user to the steward's zone and signs them up. The account has a `memberId`. */
async function addMember(steward, role) {
  const member = await steward.client.post('/members', { email: createEmail(), role })
  return { ...(await signUp(member.email)), memberId: member.id }
}

/** Previews and commits `csvText`. Returns the committed batch. */
async function importCsv({ client }, csvText, type = 'trade', fileName = `${type}.csv`) {
  const formData = new FormData()
  formData.append('type', type)
  formData.append('file', new File([csvText], fileName))
  const batch = await client.post('/imports/preview', formData)
  return client.post(`/imports/${batch.id}/commit`)
}

module.exports = {
  API_URL,
  addMember,
  createEmail,
  createSteward,
  httpAdapter,
  importCsv,
  readOneTimeCode,
  signInWithPassword,
  signUp,
  waitForServer,
}
