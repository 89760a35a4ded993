import { Big } from 'big.js'

import { formatPercent, isMissing, MISSING_VALUE_TEXT } from './numberFormat'

const MAX_LABEL_PERCENT = 999
const ARROWS = { up: '▲', down: '▼', unchanged: '→' }

// Chinese financial convention shows a rise in red and a fall in green.
const TREND_TONES = {
  en: { up: 'green', down: 'red', unchanged: 'grey' },
  zh: { up: 'red', down: 'green', unchanged: 'grey' },
}

function getTrend(percent) {
  const displayedPercent = Big(percent).round(1)
  if (displayedPercent.eq(0)) return 'unchanged'
  return displayedPercent.gt(0) ? 'up' : 'down'
}

/** Returns the `trend`, colour `tone`, unsigned `magnitude` and arrow `label` of a change. */
export function describeChange(percent, language) {
  if (isMissing(percent)) return { trend: 'none', tone: 'grey', label: MISSING_VALUE_TEXT }
  const trend = getTrend(percent)
  const absolutePercent = Big(percent).abs()
  const magnitude = formatPercent(absolutePercent)
  const labelText = absolutePercent.gt(MAX_LABEL_PERCENT) ? `>${MAX_LABEL_PERCENT}%` : magnitude
  return {
    trend,
    tone: TREND_TONES[language][trend],
    magnitude,
    label: `${ARROWS[trend]} ${labelText}`,
  }
}
