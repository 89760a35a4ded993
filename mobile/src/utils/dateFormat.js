import { format } from 'date-fns/format'
import { enUS } from 'date-fns/locale/en-US'
import { zhCN } from 'date-fns/locale/zh-CN'
import { parseISO } from 'date-fns/parseISO'

import { MISSING_VALUE_TEXT } from './numberFormat'

const DATE_LOCALES = { en: enUS, zh: zhCN }
const PATTERNS = {
  en: {
    long: { day: 'd MMM y', month: 'MMM y', quarter: 'y QQQ', year: 'y' },
    short: { day: 'd MMM', month: 'MMM', quarter: 'QQQ', year: 'y' },
    weekday: { day: 'EEE d MMM y' },
    dayOfMonth: { day: 'd' },
    tableRow: { day: 'd MMM', month: 'MMM y', year: 'y' },
  },
  zh: {
    long: { day: 'y年M月d日', month: 'y年M月', quarter: 'y年QQQQ', year: 'y年' },
    short: { day: 'M月d日', month: 'M月', quarter: 'QQQQ', year: 'y' },
    weekday: { day: 'y年M月d日 EEE' },
    dayOfMonth: { day: 'd日' },
    tableRow: { day: 'MM-dd', month: 'y-MM', year: 'y年' },
  },
}

/** Uses the local calendar date. `toISOString` would give the previous day east of UTC. */
export function formatIsoDate(date) {
  return format(date, 'yyyy-MM-dd')
}

/** Returns the type of a period key: `2026-03-01`, `2026-03`, `2026-Q1` or `2026`. */
export function getPeriodType(periodKey) {
  if (periodKey.includes('Q')) return 'quarter'
  return ['year', 'month', 'day'][periodKey.split('-').length - 1]
}

export function getPeriodYear(periodKey) {
  return periodKey.slice(0, 4)
}

function parsePeriodStart(periodKey) {
  const [year, quarter] = periodKey.split('-Q')
  return quarter ? new Date(Number(year), (Number(quarter) - 1) * 3) : parseISO(periodKey)
}

export function formatPeriod(periodKey, language, style = 'long') {
  if (!periodKey) return MISSING_VALUE_TEXT
  const pattern = PATTERNS[language][style][getPeriodType(periodKey)]
  return format(parsePeriodStart(periodKey), pattern, { locale: DATE_LOCALES[language] })
}

function getAbbreviatedStyle(startKey, endKey) {
  if (getPeriodYear(startKey) !== getPeriodYear(endKey)) return 'long'
  return startKey.slice(0, 7) === endKey.slice(0, 7) ? 'dayOfMonth' : 'short'
}

/** Formats an inclusive range of periods of one type. A shared year or month is written once. */
export function formatPeriodRange(startKey, endKey, language) {
  if (!startKey || !endKey) return MISSING_VALUE_TEXT
  if (startKey === endKey) return formatPeriod(startKey, language)
  const style = getAbbreviatedStyle(startKey, endKey)
  const [startStyle, endStyle] = language === 'zh' ? ['long', style] : [style, 'long']
  return `${formatPeriod(startKey, language, startStyle)} – ${formatPeriod(endKey, language, endStyle)}`
}

// Timestamps arrive in the zone's offset. The functions below slice them, because parsing would
// convert them to the device's time zone.

export function formatDate(dateOrTimestamp, language, style) {
  return formatPeriod(dateOrTimestamp?.slice(0, 10), language, style)
}

export function formatTime(timestamp) {
  return timestamp?.slice(11, 16) ?? MISSING_VALUE_TEXT
}

export function formatTimeWithSeconds(timestamp) {
  return timestamp?.slice(11, 19) ?? MISSING_VALUE_TEXT
}

export function formatDateTime(timestamp, language) {
  if (!timestamp) return MISSING_VALUE_TEXT
  return `${formatDate(timestamp, language)} ${formatTime(timestamp)}`
}
