import { createFormatter } from '@/utils/formatter'

import { renderChartSvg, renderDonutSvg } from './svgMarkup'

const CHART_PROPS = {
  points: [{ period: '2026-03', value: '1500000' }],
  series: [{ type: 'bar', key: 'value', label: '进口', color: 'blue' }],
  metric: 'goodsValue',
  width: 500,
  height: 200,
  formatter: createFormatter({ language: 'zh', currency: 'CNY' }),
}

test.each(['元', '150万', '3月', '进口'])('a Chinese chart has the text %s', (text) => {
  expect(renderChartSvg(CHART_PROPS)).toContain(`>${text}</text>`)
})

test('writes attribute names in kebab case', () => {
  expect(renderChartSvg(CHART_PROPS)).toContain('text-anchor="end"')
})

test('escapes markup in a label', () => {
  const slices = [{ label: '<b>A</b> & B', value: '1', valueText: '100.0%', color: 'blue' }]
  expect(renderDonutSvg({ slices, width: 400 })).toContain('>&lt;b&gt;A&lt;/b&gt; &amp; B</text>')
})
