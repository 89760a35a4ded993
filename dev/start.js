// Prepares the development database, then runs the server, the app's bundler and the preview.
const { spawnSync } = require('node:child_process')
const { networkInterfaces } = require('node:os')
const path = require('node:path')
const { setTimeout: sleep } = require('node:timers/promises')

const { concurrently } = require('concurrently')
const QRCode = require('qrcode')

const testLogins = require('./test-logins.json')

const API_PORT = 8000
const PREVIEW_PORT = 8081
const APP_PORT = 8082
const POLL_INTERVAL_MS = 500
const PYTHON_PATH = 'server/.venv/bin/python'
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt'

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress() {
  const externalInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? externalInterface?.address ?? '127.0.0.1'
}

function checkServerPackages() {
  if (spawnSync(PYTHON_PATH, ['-c', 'import fastapi, httpx2']).status === 0) return
  console.error(`The server's packages are missing. Run: ${INSTALL_COMMAND}`)
  process.exit(1)
}

function prepareDatabase() {
  const { status } = spawnSync(PYTHON_PATH, ['-m', 'dev.server.prepare'], { stdio: 'inherit' })
  if (status !== 0) process.exit(1)
}

function startProcesses(lanAddress) {
  const commands = [
    { name: 'server', command: `${PYTHON_PATH} -m dev.server.serve --port ${API_PORT}` },
    {
      name: 'app',
      command: `npx expo start --go --port ${APP_PORT}`,
      cwd: 'mobile',
      env: {
        EXPO_PUBLIC_API_URL: `http://${lanAddress}:${API_PORT}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      },
    },
    {
      name: 'preview',
      command: `npx expo start --web --port ${PREVIEW_PORT}`,
      cwd: 'dev/preview',
      env: { BROWSER: 'none' },
    },
  ]
  return concurrently(commands, { killOthersOn: ['success', 'failure'] }).result
}

async function waitForResponse(url) {
  while (!(await fetch(url).catch(() => null))) await sleep(POLL_INTERVAL_MS)
}

async function printInstructions(lanAddress) {
  await waitForResponse(`http://127.0.0.1:${API_PORT}/health`)
  await waitForResponse(`http://localhost:${APP_PORT}/status`)
  await waitForResponse(`http://localhost:${PREVIEW_PORT}/status`)
  const appUrl = `exp://${lanAddress}:${APP_PORT}`
  const loginLines = testLogins.logins.map(
    ({ email, role }) => `  ${email.padEnd(26)}${role ?? 'no zone'}`,
  )
  console.log(`
${await QRCode.toString(appUrl, { type: 'terminal', small: true })}
Phone (Expo Go)   ${appUrl}
Browser preview   http://localhost:${PREVIEW_PORT}
API               http://localhost:${API_PORT}

Test logins, all with the password ${testLogins.password}
${loginLines.join('\n')}

Any other address can sign up with a one-time code.
`)
}

process.chdir(path.dirname(__dirname))
Object.assign(process.env, { PYTHONPATH: 'server', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' })
checkServerPackages()
prepareDatabase()
const lanAddress = getLanAddress()
printInstructions(lanAddress)
startProcesses(lanAddress).then(
  () => process.exit(0),
  () => process.exit(1),
)
