import { Big } from 'big.js'
import { useTranslation } from 'react-i18next'

import { darkColors, tones } from '@/theme'
import { formatPercent, isMissing, MISSING_VALUE_TEXT } from '@/utils/numberFormat'

import { Badge } from './Badge'
import { Text } from './Text'

const ARROWS = { up: '▲', down: '▼', unchanged: '→' }

// Chinese financial convention shows a rise in red and a fall in green.
const TREND_TONES = {
  en: { up: 'green', down: 'red' },
  zh: { up: 'red', down: 'green' },
}

function getTrend(percent) {
  if (isMissing(percent)) return 'none'
  const displayedPercent = Big(percent).round(1)
  if (displayedPercent.eq(0)) return 'unchanged'
  return displayedPercent.gt(0) ? 'up' : 'down'
}

/** A percentage change. `isPlain` omits the fill; `isDark` and `style` apply to the plain form. */
export function ChangeBadge({ percent, isPlain = false, isDark = false, isMuted = false, style }) {
  const { t, i18n } = useTranslation()
  const trend = getTrend(percent)
  const tone = isMuted ? 'grey' : (TREND_TONES[i18n.language][trend] ?? 'grey')
  const magnitude = formatPercent(Big(percent ?? 0).abs())
  const label = trend === 'none' ? MISSING_VALUE_TEXT : `${ARROWS[trend]} ${magnitude}`
  const accessibilityLabel = t(`ui.change.${trend}`, { percent: magnitude })

  if (!isPlain) return <Badge label={label} tone={tone} accessibilityLabel={accessibilityLabel} />
  return (
    <Text
      variant="smallStrong"
      color={isDark ? darkColors[tone] : tones[tone].text}
      numberOfLines={1}
      adjustsFontSizeToFit
      aria-label={accessibilityLabel}
      style={style}
    >
      {label}
    </Text>
  )
}
