import { useTranslation } from 'react-i18next'

import { darkColors, tones } from '@/theme'
import { describeChange } from '@/utils/changeFormat'

import { Badge } from './Badge'
import { Text } from './Text'

/** A percentage change. `isPlain` omits the fill; `isDark` and `style` apply to the plain form. */
export function ChangeBadge({ percent, isPlain = false, isDark = false, isMuted = false, style }) {
  const { t, i18n } = useTranslation()
  const { trend, tone: trendTone, magnitude, label } = describeChange(percent, i18n.language)
  const tone = isMuted ? 'grey' : trendTone
  const accessibilityLabel = t(`ui.change.${trend}`, { percent: magnitude })

  if (!isPlain) return <Badge label={label} tone={tone} accessibilityLabel={accessibilityLabel} />
  return (
    <Text
      variant="smallStrong"
      color={isDark ? darkColors[tone] : tones[tone].text}

      aria-label={accessibilityLabel}
      style={style}
    >
      {label}
    </Text>
  )
}
