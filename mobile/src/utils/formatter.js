import * as dateFormat from './dateFormat'
import * as numberFormat from './numberFormat'

/**
 * Binds the number and date formats to a language and a currency.
 * @param {{language: 'en' | 'zh', currency: string}} locale
 */
export function createFormatter(locale) {
  const { language } = locale
  const formatRange = (start, end) => dateFormat.formatPeriodRange(start, end, language)

  return {
    formatNumber: numberFormat.formatNumber,
    formatPercent: numberFormat.formatPercent,
    formatCompactNumber: (value) => numberFormat.formatCompactNumber(value, language),
    formatScaledNumber: (value) => numberFormat.formatScaledNumber(value, language),
    formatMetric: (metric, value) => numberFormat.formatMetric(metric, value, locale),
    formatExactMetric: (metric, value) => numberFormat.formatExactMetric(metric, value, locale),
    getMetricUnit: (metric) => numberFormat.getMetricUnit(metric, locale),
    createColumnFormat: (metric, values) => numberFormat.createColumnFormat(metric, values, locale),

    formatDate: (date) => dateFormat.formatDate(date, language),
    formatShortDate: (date) => dateFormat.formatDate(date, language, 'short'),
    formatWeekdayDate: (date) => dateFormat.formatDate(date, language, 'weekday'),
    formatDateRange: formatRange,
    formatTime: dateFormat.formatTime,
    formatTimeWithSeconds: dateFormat.formatTimeWithSeconds,
    formatDateTime: (timestamp) => dateFormat.formatDateTime(timestamp, language),
    formatPeriod: (periodKey) => dateFormat.formatPeriod(periodKey, language),
    formatShortPeriod: (periodKey) => dateFormat.formatPeriod(periodKey, language, 'short'),
    formatRowPeriod: (periodKey) => dateFormat.formatPeriod(periodKey, language, 'tableRow'),
    formatPeriodRange: formatRange,
  }
}
