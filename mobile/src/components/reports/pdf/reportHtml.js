import { renderChartSvg, renderDonutSvg } from '@/components/charts/svgMarkup'
import { markdownParser } from '@/components/markdown/markdownParser'
import { i18n } from '@/locales'
import { colors, tones } from '@/theme'
import { describeChange } from '@/utils/changeFormat'
import { createFormatter } from '@/utils/formatter'
import { escapeMarkup } from '@/utils/markup'

import { buildReportChart } from '../reportCharts'
import { isChangeColumn, parseChangePercent, parseReportDocument } from '../reportDocument'
import { buildReportStylesheet } from './reportStylesheet'

const CHART_SIZE = { width: 672, height: 160 }
const DONUT_WIDTH = 300

function renderRankedBars({ items }) {
  const rows = items.map(({ label, value, valueText }) => {
    const widthPercent = (100 * value) / items[0].value
    const bar = `<rect width="${widthPercent}%" height="12" rx="2" fill="${colors.primary}"/>`
    return `<div class="bar"><span>${escapeMarkup(label)}</span><svg>${bar}</svg><b>${valueText}</b></div>`
  })
  return rows.join('')
}

const CHART_RENDERERS = {
  series: (props, { t, formatter }) =>
    renderChartSvg({
      ...props,
      ...CHART_SIZE,
      formatter,
      unfinishedLabel: t('ui.chart.unfinished'),
    }),
  donut: (props) => renderDonutSvg({ ...props, width: DONUT_WIDTH }),
  rankedBars: renderRankedBars,
}

function renderChart({ name, caption }, { language, summary }) {
  const locale = {
    t: i18n.getFixedT(language),
    formatter: createFormatter({ language, currency: summary.currency }),
  }
  const { type, props } = buildReportChart(name, summary, locale)
  const chart = CHART_RENDERERS[type](props, locale)
  return `<figure><figcaption>${escapeMarkup(caption)}</figcaption>${chart}</figure>`
}

function renderTable(table, { language }) {
  function renderCell(text, columnIndex) {
    if (!isChangeColumn(table, columnIndex)) return `<td>${escapeMarkup(text)}</td>`
    const { tone } = describeChange(parseChangePercent(text), language)
    return `<td style="color: ${tones[tone].text}">${escapeMarkup(text)}</td>`
  }

  const header = table.header.map((title) => `<th>${escapeMarkup(title)}</th>`).join('')
  const rows = table.rows.map((row) => `<tr>${row.map(renderCell).join('')}</tr>`).join('')
  return `<table><thead><tr>${header}</tr></thead><tbody>${rows}</tbody></table>`
}

function renderBlock(block, report) {
  if (block.type === 'table') return renderTable(block, report)
  if (block.type === 'chart') return renderChart(block, report)
  return markdownParser.render(block.markdown)
}

/** Returns the elements of a section. A final table is printed beside a table or the donut. */
function renderBlocks(blocks, report) {
  const elements = blocks.map((block) => renderBlock(block, report))
  const isNarrow = blocks.at(-2)?.type === 'table' || blocks.at(-2)?.name === 'ageBands'
  if (!isNarrow || blocks.at(-1).type !== 'table') return elements
  return [...elements.slice(0, -2), `<div class="columns">${elements.slice(-2).join('')}</div>`]
}

/** Wraps headings and the next two blocks in one element, since WebKit ignores `break-after`. */
function renderSections(sections, report) {
  const elements = []
  let pendingHeadings = ''
  for (const { level, title, blocks } of sections) {
    pendingHeadings += `<h${level}>${escapeMarkup(title)}</h${level}>`
    if (blocks.length === 0) continue
    const [first, second = '', ...rest] = renderBlocks(blocks, report)
    elements.push(`<div class="unbreakable">${pendingHeadings}${first}${second}</div>`, ...rest)
    pendingHeadings = ''
  }
  return elements.join('\n')
}

/** Returns `report` as a self-contained HTML document for A4 pages, with its PDF's file name. */
export function buildPrintableReport(report) {
  const { language, periodKey, periodType, version, summary } = report
  const { labels, sections } = parseReportDocument(report.contentMd)
  const name = i18n.t(`reports.fileName.${periodType}`, {
    lng: language,
    replace: { periodKey, version, zoneName: summary.zoneName },
  })
  const html = `<!DOCTYPE html>
<html lang="${language === 'zh' ? 'zh-CN' : language}">
<head>
<meta charset="utf-8">
<title>${escapeMarkup(name)}</title>
<style>${buildReportStylesheet(`${sections[0].title} · ${labels.at(-1)}`)}</style>
</head>
<body>
<header>${labels.map((label) => `<span>${escapeMarkup(label)}</span>`).join('')}</header>
${renderSections(sections, report)}
</body>
</html>`
  return { html, fileName: `${name}.pdf` }
}
