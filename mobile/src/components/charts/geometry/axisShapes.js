import { TICK_LABEL_GAP } from './layout'

/**
 * An SVG element as plain data, which the app draws and the PDF serializes. Every property other
 * than `tag` and `text` is an attribute with its camelCase name.
 * @typedef {{tag: 'path' | 'line' | 'circle' | 'text', text?: string}} Shape
 */

// Moves a text baseline down so that the glyphs are centred on the given y coordinate.
const CENTERING_OFFSET_EM = 0.35

/** @returns {Shape} Text that is vertically centred on `y`. */
export function createTextShape({ y, fontSize, ...attributes }) {
  return { tag: 'text', y: y + fontSize * CENTERING_OFFSET_EM, fontSize, ...attributes }
}

/** @returns {Shape[]} Grid lines, tick labels, the unit and the divider. */
export function buildAxisShapes({ layout, palette, dividerIndex }) {
  const { plot, width, fontSize, unit, xLabels, xPositions, yTicks } = layout
  const createLabel = (attributes) =>
    createTextShape({ fontSize, fill: palette.text, ...attributes })

  const shapes = yTicks.flatMap(({ y, text }, index) => [
    {
      tag: 'line',
      x1: plot.left,
      x2: width,
      y1: y,
      y2: y,
      stroke: index === 0 ? palette.baseline : palette.grid,
    },
    createLabel({ text, x: plot.left - TICK_LABEL_GAP, y, textAnchor: 'end' }),
  ])
  for (const { text, x } of xLabels) {
    shapes.push(createLabel({ text, x, y: plot.bottom + fontSize * 1.15, textAnchor: 'middle' }))
  }
  if (unit) shapes.push(createLabel({ text: unit, x: 0, y: fontSize * 0.6, fontWeight: '600' }))

  const dividerX = xPositions[dividerIndex]
  if (dividerX !== undefined) {
    shapes.push({
      tag: 'line',
      x1: dividerX,
      x2: dividerX,
      y1: plot.top,
      y2: plot.bottom,
      stroke: palette.text,
      strokeDasharray: '2 3',
    })
  }
  return shapes
}
