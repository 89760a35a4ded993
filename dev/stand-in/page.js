/** Returns `items` as the only page of a list. */
export function createPage(items) {
  return { items, totalCount: items.length, nextOffset: null }
}
