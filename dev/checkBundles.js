// Checks the output of `expo export --source-maps`: no module of dev/, and only one icon font.
const assert = require('node:assert')
const fs = require('node:fs')
const path = require('node:path')

const outputDirectory = process.argv[2]

function readJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8'))
}

function formatSize(relativePaths) {
  const sizes = relativePaths.map((file) => fs.statSync(path.join(outputDirectory, file)).size)
  return `${(sizes.reduce((sum, size) => sum + size, 0) / 1e6).toFixed(1)} MB`
}

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform]
  const ownSources = readJson(`${bundle}.map`).sources.filter(
    (source) => !source.includes('node_modules/'),
  )
  const devSources = ownSources.filter((source) => /(^|\/)dev\/|\.test\.js$/.test(source))
  const fonts = assets.filter((asset) => asset.ext === 'ttf')

  assert(ownSources.length > 0, `The ${platform} source map lists no module of the app`)
  assert(devSources.length === 0, `The ${platform} bundle contains ${devSources.join(', ')}`)
  assert(fonts.length === 1, `The ${platform} bundle has ${fonts.length} fonts; expected 1`)
  const assetPaths = [...new Set(assets.map((asset) => asset.path))]
  console.log(`${platform}: bytecode ${formatSize([bundle])}, assets ${formatSize(assetPaths)}`)
}
