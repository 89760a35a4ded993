const { spawn } = require('node:child_process')
const { once } = require('node:events')
const { createServer } = require('node:net')

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1')
  await once(listener, 'listening')
  const { port } = listener.address()
  await once(listener.close(), 'close')
  return port
}

/** Starts the server on a temporary database. Only the tests that use it wait until it is ready. */
module.exports = async function startTestServer({ rootDir }) {
  const port = await findFreePort()
  const serverProcess = spawn(
    'server/.venv/bin/python',
    ['-m', 'dev.server.test_server', '--port', String(port)],
    {
      cwd: rootDir,
      env: { ...process.env, PYTHONPATH: 'server' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  )
  await once(serverProcess, 'spawn').catch(() => {
    throw new Error('server/.venv is missing. Install the server packages as README.md describes.')
  })
  process.on('exit', () => serverProcess.kill())
  globalThis.testServerProcess = serverProcess
  process.env.TALLYPORT_API_URL = `http://127.0.0.1:${port}`
  // East of UTC, a calendar date that is wrongly converted to UTC becomes the previous day.
  process.env.TZ = 'Asia/Shanghai'
}
