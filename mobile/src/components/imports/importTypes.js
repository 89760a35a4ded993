/** The import types, in display order. `isMonthly` types have months where others have dates. */
export const IMPORT_TYPES = {
  trade: { icon: 'file-delimited-outline', isMonthly: false },
  categorySales: { icon: 'shopping-outline', isMonthly: false },
  macro: { icon: 'calendar-month-outline', isMonthly: true },
  externalSeries: { icon: 'earth', isMonthly: true },
}

/** Returns the batch's type and, if it has valid rows, their series count and range of dates or months. */
export function describeBatchContent({ type, startDate, endDate, seriesCount }, t, formatter) {
  const typeName = t(`imports.types.${type}.name`)
  if (!startDate) return typeName
  const getPeriodKey = (date) => (IMPORT_TYPES[type].isMonthly ? date.slice(0, 7) : date)
  const seriesText = seriesCount && t('imports.seriesCount', { count: seriesCount })
  const range = formatter.formatPeriodRange(getPeriodKey(startDate), getPeriodKey(endDate))
  return [typeName, seriesText, range].filter(Boolean).join(' · ')
}
