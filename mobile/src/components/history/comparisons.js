/** Returns the comparisons that have a change, year on year first, each with its `type`. */
export function listComparisons({ yearOnYear, periodOnPeriod }) {
  const isSameRange = yearOnYear?.earlierRange.startDate === periodOnPeriod?.earlierRange.startDate
  return [
    { ...yearOnYear, type: 'yearOnYear' },
    { ...(!isSameRange && periodOnPeriod), type: 'periodOnPeriod' },
  ].filter((comparison) => comparison.changePercent)
}
