const { existsSync } = require('node:fs')
const path = require('node:path')

const { chromium } = require('playwright-core')

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

function findExecutable() {
  return process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((executablePath) => existsSync(executablePath))
}

/** Launches the browser at `CHROMIUM_PATH`, or else the first Chromium on `PATH`. */
function launchChromium() {
  const executablePath = process.env.CHROMIUM_PATH ?? findExecutable()
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.')
  return chromium.launch({
    executablePath,
    args: ['--disable-lcd-text', '--font-render-hinting=none'],
  })
}

module.exports = { launchChromium }
