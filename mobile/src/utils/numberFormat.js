import { Big } from 'big.js'

export const MISSING_VALUE_TEXT = '—'

const COMPACT_THRESHOLD = 100_000
const INTEGER_THRESHOLD = 1000
const MAX_COMPACT_FRACTION_DIGITS = 2
const MONEY_METRICS = ['goodsValue', 'taxPaid']
const CURRENCY_SYMBOLS = { CNY: '¥', USD: '$', EUR: '€', GBP: '£', HKD: 'HK$', JPY: 'JP¥' }
const CHINESE_CURRENCY_NAMES = {
  CNY: '元',
  USD: '美元',
  EUR: '欧元',
  GBP: '英镑',
  HKD: '港元',
  JPY: '日元',
}

const BASE_SCALE = { divisor: 1, suffix: '', name: '' }
const CONVENTIONS = {
  en: {
    significantDigits: 3,
    keepsTrailingZeros: true,
    weightSuffix: ' kg',
    metricUnits: { orderCount: 'orders', freightKg: 'kg' },
    currencyNames: {},
    scales: [
      { divisor: 1e12, suffix: 'T', name: 'trillion' },
      { divisor: 1e9, suffix: 'B', name: 'billion' },
      { divisor: 1e6, suffix: 'M', name: 'million' },
      { divisor: 1e3, suffix: 'K', name: 'thousand' },
    ],
  },
  zh: {
    significantDigits: 4,
    keepsTrailingZeros: false,
    weightSuffix: '千克',
    metricUnits: { orderCount: '单', freightKg: '千克' },
    currencyNames: CHINESE_CURRENCY_NAMES,
    scales: [
      { divisor: 1e12, suffix: '万亿', name: '万亿' },
      { divisor: 1e8, suffix: '亿', name: '亿' },
      { divisor: 1e4, suffix: '万', name: '万' },
    ],
  },
}

export function isMissing(value) {
  return value === null || value === undefined
}

/** Groups thousands, and rounds half up to `fractionDigits`. Without it, every digit is kept. */
export function formatNumber(value, fractionDigits) {
  if (isMissing(value)) return MISSING_VALUE_TEXT
  const rounded = fractionDigits === undefined ? Big(value) : Big(value).round(fractionDigits)
  return rounded
    .toFixed(fractionDigits)
    .replace(/\d+/, (integerDigits) => integerDigits.replace(/\B(?=(\d{3})+$)/g, ','))
}

export function formatPercent(value) {
  return isMissing(value) ? MISSING_VALUE_TEXT : `${formatNumber(value, 1)}%`
}

/** Formats an integer without a fraction, and any other number with two fraction digits. */
function formatAmount(value) {
  return formatNumber(value, Big(value).mod(1).eq(0) ? 0 : 2)
}

function findScale(number, language) {
  return CONVENTIONS[language].scales.find(({ divisor }) => number.abs().gte(divisor)) ?? BASE_SCALE
}

/** Writes `value` in its largest scale (1500 is `1.5K`) without rounding it. */
export function formatScaledNumber(value, language) {
  const { divisor, suffix } = findScale(Big(value), language)
  return formatNumber(Big(value).div(divisor)) + suffix
}

export function formatCompactNumber(value, language) {
  if (isMissing(value)) return MISSING_VALUE_TEXT
  const magnitude = Big(value).abs()
  if (magnitude.lt(INTEGER_THRESHOLD)) return formatAmount(value)
  if (magnitude.round().lt(COMPACT_THRESHOLD)) return formatNumber(value, 0)
  const { significantDigits, keepsTrailingZeros } = CONVENTIONS[language]
  const maxDigitCount =
    magnitude.div(findScale(magnitude, language).divisor).e + 1 + MAX_COMPACT_FRACTION_DIGITS
  // Rounding precedes the choice of scale, so 99,999,999 becomes 1亿 rather than 10,000万.
  const rounded = Big(value).prec(Math.min(significantDigits, maxDigitCount))
  if (!keepsTrailingZeros) return formatScaledNumber(rounded, language)
  const { divisor, suffix } = findScale(rounded, language)
  const scaled = rounded.div(divisor)
  const integerDigitCount = scaled.e + 1
  return formatNumber(scaled, Math.max(significantDigits - integerDigitCount, 0)) + suffix
}

function addMetricUnit(numberText, metric, { language, currency }) {
  if (MONEY_METRICS.includes(metric))
    return (CURRENCY_SYMBOLS[currency] ?? `${currency} `) + numberText
  return metric === 'freightKg' ? numberText + CONVENTIONS[language].weightSuffix : numberText
}

export function formatMetric(metric, value, locale) {
  if (isMissing(value)) return MISSING_VALUE_TEXT
  return addMetricUnit(formatCompactNumber(value, locale.language), metric, locale)
}

export function formatExactMetric(metric, value, locale) {
  if (isMissing(value)) return MISSING_VALUE_TEXT
  const numberText = MONEY_METRICS.includes(metric) ? formatNumber(value, 2) : formatNumber(value)
  return addMetricUnit(numberText, metric, locale)
}

export function getMetricUnit(metric, { language, currency }) {
  const { metricUnits, currencyNames } = CONVENTIONS[language]
  return metricUnits[metric] ?? currencyNames[currency] ?? currency
}

function formatColumnUnit(metric, scale, locale) {
  const unit = getMetricUnit(metric, locale)
  if (scale === BASE_SCALE) return unit
  if (locale.language === 'zh') return scale.name + unit
  if (!MONEY_METRICS.includes(metric)) return `${scale.name} ${unit}`
  return `${CURRENCY_SYMBOLS[locale.currency] ?? unit} ${scale.name}`
}

function sortAscending(numbers) {
  return [...numbers].sort((left, right) => left.cmp(right))
}

/**
 * Returns the largest scale in which the smallest non-zero value keeps two significant digits,
 * unless the largest value would then exceed six integer digits.
 */
function findColumnScale(values, language) {
  const magnitudes = sortAscending(values.map((value) => Big(value ?? 0).abs()))
  const largest = magnitudes.at(-1)
  if (!largest?.gte(COMPACT_THRESHOLD)) return BASE_SCALE
  const smallest = magnitudes.find((magnitude) => magnitude.gt(0))
  const [, clampedMagnitude] = sortAscending([largest.div(100), smallest.times(10), largest])
  return findScale(clampedMagnitude, language)
}

/** Chooses one unit for all `values` of a table column. */
export function createColumnFormat(metric, values, locale) {
  const scale = findColumnScale(values, locale.language)
  const fractionDigits = scale === BASE_SCALE && metric === 'orderCount' ? 0 : 2

  function formatValue(value) {
    if (isMissing(value)) return MISSING_VALUE_TEXT
    const scaled = Big(value).div(scale.divisor)
    const roundsToZero = scaled.gt(0) && scaled.round(fractionDigits).eq(0)
    return roundsToZero ? `<${Big(10).pow(-fractionDigits)}` : formatNumber(scaled, fractionDigits)
  }

  return { unitLabel: formatColumnUnit(metric, scale, locale), formatValue }
}
