const { spawn } = require('node:child_process')
const { once } = require('node:events')
const { createServer } = require('node:net')

function startTestServer(rootDirectory, port) {
  const serverProcess = spawn(
    'server/.venv/bin/python',
    ['-m', 'dev.server.test_server', '--port', String(port)],
    {
      cwd: rootDirectory,
      env: { ...process.env, PYTHONPATH: 'server', TZ: 'UTC' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  )
  serverProcess.on('error', () => {
    console.error('server/.venv is missing. Install the server packages as README.md describes.')
  })
  process.on('exit', () => serverProcess.kill())
  globalThis.testServerProcess = serverProcess
}

/** Reserves a port. The first connection to it starts the real server there, on a temporary database. */
module.exports = async function setUpTestRun({ rootDir }) {
  const reservation = createServer((socket) => socket.destroy()).unref()
  await once(reservation.listen(0, '127.0.0.1'), 'listening')
  const { port } = reservation.address()
  reservation.once('connection', () => reservation.close(() => startTestServer(rootDir, port)))

  process.env.TALLYPORT_API_URL = `http://127.0.0.1:${port}`
  // East of UTC, a calendar date that is wrongly converted to UTC becomes the previous day.
  process.env.TZ = 'Asia/Shanghai'
}
