import { colors, tones } from '@/theme'

const CHINESE_FONT_FAMILY = "'PingFang SC', 'Noto Sans CJK SC', sans-serif"
// These have tabular digits by default. The substitute glyphs of `tabular-nums` cannot be searched
// or copied in some PDF readers.
const FONT_FAMILY = `'Helvetica Neue', Roboto, Arial, ${CHINESE_FONT_FAMILY}`
const FOOTER_STYLE = `font: 10px ${FONT_FAMILY}; color: ${colors.muted};`

const CONTENT_RULES = `
body {
  margin: 0;
  font: 12.5px/1.5 ${FONT_FAMILY};
  color: ${colors.text};
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
.unbreakable, .columns, table, tr, figure, p { break-inside: avoid; }

header {
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  gap: 24px;
  padding-bottom: 8px;
  border-bottom: 2px solid ${colors.primaryDark};
}
header :first-child { font-size: 16px; font-weight: 700; color: ${colors.primaryDark}; }
header :last-child { font-size: 12px; color: ${colors.muted}; white-space: nowrap; }

h1, h2, h3 { line-height: 1.3; }
h1 { margin: 20px 0 12px; font-size: 28px; font-weight: 800; }
h2 {
  margin: 20px 0 10px;
  padding-bottom: 5px;
  border-bottom: 1px solid ${colors.controlBorder};
  font-size: 17px;
  color: ${colors.primaryDark};
}
h3 { margin: 16px 0 6px; font-size: 14px; }
h2 + h3 { margin-top: 12px; }
p { margin: 0 0 6px; }
blockquote {
  margin: 10px 0;
  padding: 7px 12px;
  border-radius: 4px;
  background: ${tones.amber.fill};
  font-size: 12px;
}
blockquote p { margin: 0; }
ul { margin: 0; padding-left: 20px; list-style: decimal; font-size: 11px; color: ${colors.muted}; }
li { margin-bottom: 3px; }

body:lang(zh) { font-family: ${CHINESE_FONT_FAMILY}; }
h1:lang(zh) { font-size: 25px; text-align: center; }
p:lang(zh) { line-height: 1.65; text-indent: 2em; text-align: justify; }
blockquote p:lang(zh) { text-indent: 0; }

table {
  width: 100%;
  margin: 8px 0 12px;
  border-collapse: collapse;
  table-layout: fixed;
  font-size: 11.5px;
  line-height: 14px;
}
th, td { padding: 3px 10px; text-align: right; }
th { background: ${colors.page}; font-size: 11px; color: ${colors.primaryDark}; }
td { border-bottom: 1px solid ${colors.border}; }
td:nth-child(2) { font-weight: 600; }
tr > :first-child { width: 32%; text-align: left; }
.columns { display: flex; flex-wrap: wrap; align-items: flex-start; gap: 8px 20px; }
.columns > * { margin: 2px 0 0; }
.columns figure { flex: none; }
.columns table { flex: 1; width: auto; table-layout: auto; white-space: nowrap; }
.columns tr > * { width: auto; padding-inline: 7px; }

figure { margin: 8px 0; }
figcaption { margin-bottom: 6px; font-size: 11px; font-weight: 600; color: ${colors.muted}; }
figcaption:lang(zh) { text-align: center; }
figure > svg { display: block; max-width: 100%; height: auto; margin: 0 auto; }
.bar { display: flex; align-items: center; gap: 12px; padding: 2px 10px; font-size: 11.5px; }
.bar span { width: 28%; line-height: 1.3; }
.bar svg { flex: 1; height: 12px; }
.bar b { width: 48px; text-align: right; }
`

function escapeCssString(text) {
  return Array.from(text, (character) => `\\${character.codePointAt(0).toString(16)} `).join('')
}

/**
 * Only iOS supports `-webkit-touch-callout`. It takes its margins from the print options, to which
 * recent versions may add those of `@page`. It has no page margin boxes, and so no footer.
 */
export function buildReportStylesheet(footerText) {
  return `
@supports not (-webkit-touch-callout: none) {
  @page {
    size: A4;
    margin: 45pt;
    @bottom-left { content: '${escapeCssString(footerText)}'; ${FOOTER_STYLE} }
    @bottom-right { content: counter(page) ' / ' counter(pages); ${FOOTER_STYLE} }
  }
}${CONTENT_RULES}`
}
