import { colors } from '@/theme'
import { escapeMarkup } from '@/utils/markup'
import { estimateTextWidth } from '@/utils/textWidth'

import { buildAxisShapes, createTextShape } from './geometry/axisShapes'
import { buildDonutShapes, DONUT_DIAMETER } from './geometry/donutShapes'
import { computeChartLayout } from './geometry/layout'
import { getLegendItems, UNFINISHED_OPACITY } from './geometry/series'
import { buildSeriesShapes } from './geometry/seriesShapes'
import { LIGHT_PALETTE } from './palettes'

const LEGEND_FONT_SIZE = 12
const LEGEND_ROW_HEIGHT = 22
const LEGEND_TEXT_OFFSET = 14
const LEGEND_GAP = 16

function serializeShape({ tag, text = '', ...attributes }) {
  const attributeList = Object.entries(attributes).map(([name, value]) => {
    const kebabCaseName = name.replace(/[A-Z]/g, '-$&').toLowerCase()
    return `${kebabCaseName}="${escapeMarkup(value)}"`
  })
  return `<${tag} ${attributeList.join(' ')}>${escapeMarkup(text)}</${tag}>`
}

/** The markup names no font, so its text inherits the font of the enclosing document. */
function serializeSvg(shapes, width, height) {
  const size = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${shapes.map(serializeShape).join('')}</svg>`
}

function createLegendText(attributes) {
  return createTextShape({ fontSize: LEGEND_FONT_SIZE, fill: colors.text, ...attributes })
}

function buildLegendEntry({ label, color, isUnfinished }, x, y) {
  const opacity = isUnfinished ? UNFINISHED_OPACITY : 1
  return [
    { tag: 'circle', cx: x + 5, cy: y, r: 4.5, fill: color, fillOpacity: opacity },
    createLegendText({ text: label, x: x + LEGEND_TEXT_OFFSET, y }),
  ]
}

function buildLegendRow(items, { plot, height }) {
  const shapes = []
  let x = plot.left
  for (const item of items) {
    shapes.push(...buildLegendEntry(item, x, height + LEGEND_ROW_HEIGHT / 2))
    x += LEGEND_TEXT_OFFSET + estimateTextWidth(item.label, LEGEND_FONT_SIZE) + LEGEND_GAP
  }
  return shapes
}

/** Returns a `Chart` as SVG markup. It takes the same props, plus `width` and `formatter`. */
export function renderChartSvg({ unfinishedLabel, ...chartProps }) {
  const layout = computeChartLayout(chartProps)
  const chart = { ...chartProps, layout, palette: LIGHT_PALETTE }
  const legendItems = getLegendItems(chart.points, chart.series, unfinishedLabel)
  const shapes = [
    ...buildAxisShapes(chart),
    ...buildSeriesShapes(chart),
    ...buildLegendRow(legendItems, layout),
  ]
  return serializeSvg(shapes, layout.width, layout.height + LEGEND_ROW_HEIGHT)
}

/** Returns a `DonutChart` as SVG markup. */
export function renderDonutSvg({ slices, width }) {
  const legendHeight = slices.length * LEGEND_ROW_HEIGHT
  const height = Math.max(DONUT_DIAMETER, legendHeight)
  const legendShapes = slices.flatMap((slice, index) => {
    const y = (height - legendHeight) / 2 + (index + 0.5) * LEGEND_ROW_HEIGHT
    return [
      ...buildLegendEntry(slice, DONUT_DIAMETER + LEGEND_GAP * 2, y),
      createLegendText({
        text: slice.valueText,
        x: width,
        y,
        textAnchor: 'end',
        fontWeight: '700',
      }),
    ]
  })
  return serializeSvg([...buildDonutShapes(slices), ...legendShapes], width, height)
}
