const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g
const REGEXP_SYNTAX_PATTERN = /[\\^$.*+?()[\]{}|]/g

/**
 * Splits `text` at the occurrences of `terms`, ignoring letter case and character width.
 * The parts at odd indexes are the matches.
 */
export function splitAtTerms(text, terms) {
  if (terms.length === 0) return [text]
  const alternatives = [...terms]
    .sort((a, b) => b.length - a.length)
    .map((term) => term.replace(REGEXP_SYNTAX_PATTERN, '\\$&'))
  const halfWidthText = text.replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))

  let endIndex = 0
  return halfWidthText.split(new RegExp(`(${alternatives.join('|')})`, 'i')).map((part) => {
    endIndex += part.length
    return text.slice(endIndex - part.length, endIndex)
  })
}

export function containsAnyTerm(text, terms) {
  return splitAtTerms(text, terms).length > 1
}
