const RESERVED_CHARACTERS = /[\\/:*?"<>|%#[\]\p{Cc}]/gu

// File systems allow 255 bytes, and a character takes up to 4.
const MAX_CHARACTER_COUNT = 62

/** Makes a valid file name. A long one loses its middle, so that its period and extension remain. */
export function sanitizeFileName(fileName) {
  const characters = [...fileName.replace(RESERVED_CHARACTERS, '_')]
  const excessCount = characters.length - MAX_CHARACTER_COUNT
  if (excessCount > 0) characters.splice(MAX_CHARACTER_COUNT / 2, excessCount, '…')
  return characters.join('')
}
