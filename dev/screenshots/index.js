/**
 * Captures the scenes in `scenes/` from the browser preview, while `npm run dev` is running.
 *
 * Usage: npm run screenshots -- [name filter...] [--size small,phone,tablet] [--language en,zh] [--sheet]
 */
const { readdirSync } = require('node:fs')
const path = require('node:path')
const { parseArgs } = require('node:util')

const { captureScene } = require('./captureScene')
const { launchChromium } = require('./chromium')
const { writeContactSheet } = require('./contactSheet')

const SCENES_DIRECTORY = path.join(__dirname, 'scenes')
const OUTPUT_DIRECTORY = path.join(__dirname, 'output')

const DEFAULT_VIEWPORTS = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
}

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      size: { type: 'string' },
      language: { type: 'string', default: 'en,zh' },
      sheet: { type: 'boolean' },
    },
  })
  return {
    filters: positionals,
    sizes: values.size?.split(','),
    languages: values.language.split(','),
    hasSheets: values.sheet,
  }
}

function listCaptures({ filters, sizes, languages }) {
  return readdirSync(SCENES_DIRECTORY)
    .flatMap((fileName) => require(path.join(SCENES_DIRECTORY, fileName)))
    .filter(({ name }) => filters.length === 0 || filters.some((filter) => name.includes(filter)))
    .flatMap((scene) =>
      Object.entries(scene.viewports ?? DEFAULT_VIEWPORTS).map(([size, viewport]) => ({
        scene,
        size,
        viewport,
      })),
    )
    .filter(({ size }) => !sizes || sizes.includes(size))
    .flatMap((capture) =>
      languages.map((language) => ({
        ...capture,
        language,
        outputPath: path.join(
          OUTPUT_DIRECTORY,
          `${capture.scene.name}.${capture.size}.${language}.png`,
        ),
      })),
    )
}

async function writeSheets(browser, captures, sheetName = 'all') {
  for (const size of new Set(captures.map((capture) => capture.size))) {
    const sizeCaptures = captures.filter((capture) => capture.size === size)
    const outputPath = path.join(OUTPUT_DIRECTORY, `sheet.${sheetName}.${size}.png`)
    const imagePaths = sizeCaptures.map((capture) => capture.outputPath)
    await writeContactSheet(browser, { imagePaths, viewport: sizeCaptures[0].viewport, outputPath })
    console.log(path.relative('.', outputPath))
  }
}

async function main() {
  const options = parseOptions()
  const captures = listCaptures(options)
  if (captures.length === 0) throw new Error('No scene matches the name filters and --size.')

  const browser = await launchChromium()
  try {
    for (const capture of captures) {
      const warnings = await captureScene(browser, capture)
      console.log(path.relative('.', capture.outputPath))
      warnings.forEach((warning) => console.warn(`  Warning: ${warning.slice(0, 500)}`))
      if (warnings.length > 0) process.exitCode = 1
    }
    if (options.hasSheets) await writeSheets(browser, captures, options.filters[0])
  } finally {
    await browser.close()
  }
}

main().catch((error) => {
  console.error(error.message)
  process.exitCode = 1
})
