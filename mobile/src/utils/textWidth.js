const FULL_WIDTH_PATTERN = /[\u2E80-\uFFEFMW%—]/
const NARROW_PATTERN = /[ .,:il]/

function getCharacterWidthEm(character) {
  if (FULL_WIDTH_PATTERN.test(character)) return 1
  return NARROW_PATTERN.test(character) ? 0.34 : 0.66
}

/** Returns an upper estimate of the width of `text` in the system font, in points. */
export function estimateTextWidth(text, fontSize) {
  return (
    [...text].reduce((width, character) => width + getCharacterWidthEm(character), 0) * fontSize
  )
}
