/**
 * Prints the HTML on standard input with Chromium, and writes the PDF's page size and the text of
 * each page as JSON. It is a separate process because PDF.js does not load under Jest.
 */
const { text: readText } = require('node:stream/consumers')

const { launchChromium } = require('../screenshots/chromium')

async function printToPdf(html) {
  const browser = await launchChromium()
  try {
    const page = await browser.newPage()
    await page.setContent(html)
    return await page.pdf({ preferCSSPageSize: true })
  } finally {
    await browser.close()
  }
}

async function describePdf(pdfBytes) {
  const { extractText, getDocumentProxy } = await import('unpdf')
  const document = await getDocumentProxy(new Uint8Array(pdfBytes))
  const [, , width, height] = (await document.getPage(1)).view
  const { text: pageTexts } = await extractText(document)
  return { width, height, pageTexts }
}

readText(process.stdin)
  .then(printToPdf)
  .then(describePdf)
  .then((description) => process.stdout.write(JSON.stringify(description)))
