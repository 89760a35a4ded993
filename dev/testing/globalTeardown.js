const { once } = require('node:events')

module.exports = async function stopTestServer() {
  const serverProcess = globalThis.testServerProcess
  if (serverProcess?.kill()) await once(serverProcess, 'exit')
}
