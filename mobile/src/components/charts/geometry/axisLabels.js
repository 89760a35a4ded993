import { getPeriodType, getPeriodYear } from '@/utils/dateFormat'
import { estimateTextWidth } from '@/utils/textWidth'

// Above these point counts, only the first day of a month or the first month of a year is labelled.
const MAX_LABELLED_POINT_COUNTS = { day: 92, month: 36 }
const FIRST_PERIOD_SUFFIX = '-01'
const LABEL_GAP_EM = 1.2

function getLabelledPeriods(points) {
  const periods = points.map(({ period }, index) => ({ period, index }))
  const maxPointCount = MAX_LABELLED_POINT_COUNTS[getPeriodType(points[0].period)] ?? Infinity
  if (points.length <= maxPointCount) return periods
  return periods
    .filter(({ period }) => period.endsWith(FIRST_PERIOD_SUFFIX))
    .map(({ period, index }) => ({ period: period.slice(0, -FIRST_PERIOD_SUFFIX.length), index }))
}

function getLabelCandidates(points, formatter) {
  if (points.every(({ label }) => label !== undefined)) {
    return points.map(({ label }, index) => ({ text: String(label), index }))
  }
  const spansYears = getPeriodYear(points[0].period) !== getPeriodYear(points.at(-1).period)
  return getLabelledPeriods(points).map(({ period, index }) => {
    const needsYear = spansYears && getPeriodType(period) !== 'day'
    return {
      text: needsYear ? formatter.formatPeriod(period) : formatter.formatShortPeriod(period),
      index,
    }
  })
}

function hasCollision(labels, gap) {
  return labels.slice(1).some((label, index) => {
    const previous = labels[index]
    return label.x - previous.x < (label.width + previous.width) / 2 + gap
  })
}

/** Returns evenly spaced x-axis labels, as many as fit inside `width` without overlapping. */
export function selectAxisLabels({ points, xPositions, width, fontSize, formatter }) {
  const labels = getLabelCandidates(points, formatter).map(({ text, index }) => {
    const labelWidth = estimateTextWidth(text, fontSize)
    const x = Math.min(Math.max(xPositions[index], labelWidth / 2), width - labelWidth / 2)
    return { text, x, width: labelWidth }
  })
  const selectEvery = (stride) => labels.filter((_, index) => index % stride === 0)

  let stride = 1
  while (hasCollision(selectEvery(stride), fontSize * LABEL_GAP_EM)) stride += 1
  return selectEvery(stride)
}
