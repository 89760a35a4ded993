/**
 * Returns the flat items of the list: each provider's heading, then its series if it is expanded.
 * `seriesList` is ordered by kind and provider. `isExpanded(groupKey)` gives a boolean.
 */
export function buildListItems(seriesList, isExpanded) {
  const groups = new Map()
  for (const series of seriesList) {
    const key = `${series.kind} ${series.provider?.en ?? ''}`
    if (!groups.has(key)) groups.set(key, [])
    groups.get(key).push(series)
  }

  return [...groups].flatMap(([key, members]) => {
    const { kind, provider } = members[0]
    const lastSyncedAt = members
      .map((series) => series.lastSyncedAt)
      .sort()
      .at(-1)
    const group = {
      lastSyncedAt,
      kind,
      provider,
      seriesCount: members.length,
      isExpanded: isExpanded(key),
    }
    const rows = group.isExpanded ? members.map((series) => ({ key: series.id, series })) : []
    return [{ key, group }, ...rows]
  })
}
