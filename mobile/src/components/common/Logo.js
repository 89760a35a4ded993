import Svg, { Rect } from 'react-native-svg'

import { colors, seriesColors } from '@/theme'

const CONTAINERS = [
  { x: 20, y: 56, fill: seriesColors.import },
  { x: 41.5, y: 56, fill: seriesColors.import },
  { x: 63, y: 56, fill: seriesColors.import },
  { x: 41.5, y: 37.5, fill: seriesColors.import },
  { x: 63, y: 37.5, fill: seriesColors.import },
  { x: 63, y: 19, fill: seriesColors.export },
]

export function Logo({ size = 88 }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={22} fill={colors.surface} />
      {CONTAINERS.map((container, index) => (
        <Rect key={index} width={17} height={15} rx={3} {...container} />
      ))}
      <Rect x={15.5} y={75} width={69} height={6.5} rx={3.25} fill={colors.primaryDark} />
    </Svg>
  )
}
