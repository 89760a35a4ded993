import { seriesColors } from '@/theme'
import { DIRECTIONS } from '@/utils/dimensions'

/** Returns the chart series of the points' `importValue` and `exportValue`. */
export function buildDirectionSeries(t, type, directions = DIRECTIONS) {
  return directions.map((direction) => ({
    key: `${direction}Value`,
    label: t(`terms.direction.${direction}`),
    color: seriesColors[direction],
    type,
  }))
}
