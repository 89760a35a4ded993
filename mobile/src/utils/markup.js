const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' }

/** Escapes `value` for HTML or SVG text and for a double-quoted attribute. */
export function escapeMarkup(value) {
  return String(value).replace(/[&<>"]/g, (character) => ENTITIES[character])
}
