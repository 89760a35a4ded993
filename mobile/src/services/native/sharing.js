import { File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'

import { sanitizeFileName } from './fileName'

const A4_SIZE = { width: 595, height: 842 }

// Only iOS reads these. Android takes its margins from the document's `@page` rule.
const PAGE_MARGINS = { top: 45, right: 45, bottom: 45, left: 45 }

function createCacheFile(fileName) {
  const file = new File(Paths.cache, sanitizeFileName(fileName))
  file.create({ overwrite: true })
  return file
}

export async function shareTextFile({ fileName, text, mimeType }) {
  const file = createCacheFile(fileName)
  // Written as bytes, so that no native string conversion can drop a byte order mark.
  file.write(new TextEncoder().encode(text))
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName })
}

export async function sharePdf({ html, fileName }) {
  // The printed file has a random name and cannot be moved in Expo Go, so its content is copied.
  const { base64 } = await printToFileAsync({
    html,
    ...A4_SIZE,
    margins: PAGE_MARGINS,
    // Android's web view would otherwise scale the text by the device's font size setting.
    textZoom: 100,
    base64: true,
  })
  const file = createCacheFile(fileName)
  file.write(base64, { encoding: 'base64' })
  await shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: fileName,
  })
}
