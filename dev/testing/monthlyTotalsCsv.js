/** Returns a macro CSV of the zone's totals for `monthCount` months that end in December 2025. */
function buildMonthlyTotalsCsv(monthCount) {
  const rows = Array.from({ length: monthCount }, (_, index) => {
    const month = new Date(Date.UTC(2026, index - monthCount)).toISOString().slice(0, 7)
    const seasonalFactor = month.endsWith('-11') ? 1.5 : 1
    const orderCount = Math.round((5000 + 40 * index + 200 * Math.sin(index ** 2)) * seasonalFactor)
    return `${month},zone,import,${orderCount},${orderCount * 200}`
  })
  return ['month,scope,direction,orderCount,goodsValue', ...rows].join('\n')
}

module.exports = { buildMonthlyTotalsCsv }
