const { readFileSync } = require('node:fs')

const SHEET_WIDTH = 1640

/** Joins screenshots of one viewport into a single image, for reviewing them side by side. */
async function writeContactSheet(browser, { imagePaths, viewport, outputPath }) {
  const imageWidth = Math.min(viewport.width, 800)
  const images = imagePaths.map(
    (imagePath) =>
      `<img width="${imageWidth}" src="data:image/png;base64,${readFileSync(imagePath, 'base64')}">`,
  )
  const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: 100 } })
  await page.setContent(
    `<body style="display:flex;flex-wrap:wrap;gap:16px;background:slategray">${images.join('')}</body>`,
  )
  await page.screenshot({ path: outputPath, fullPage: true })
  await page.close()
}

module.exports = { writeContactSheet }
