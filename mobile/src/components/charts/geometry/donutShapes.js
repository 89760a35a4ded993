import { arc, pie } from 'd3-shape'

export const DONUT_DIAMETER = 136

const INNER_RADIUS_RATIO = 0.66
const PAD_ANGLE_RADIANS = 0.025

/** @returns {import('./axisShapes').Shape[]} One arc for each positive slice, clockwise. */
export function buildDonutShapes(slices) {
  const radius = DONUT_DIAMETER / 2
  const buildArcPath = arc()
    .innerRadius(radius * INNER_RADIUS_RATIO)
    .outerRadius(radius)
    .cornerRadius(2)
  const computeArcs = pie()
    .sort(null)
    .padAngle(PAD_ANGLE_RADIANS)
    .value((slice) => Number(slice.value))

  return computeArcs(slices.filter((slice) => Number(slice.value) > 0)).map((sliceArc) => ({
    tag: 'path',
    d: buildArcPath(sliceArc),
    fill: sliceArc.data.color,
    transform: `translate(${radius} ${radius})`,
  }))
}
