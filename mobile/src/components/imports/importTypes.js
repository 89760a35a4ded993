/** The import types, in display order. `isMonthly` types have months where others have dates. */
export const IMPORT_TYPES = {
  trade: { icon: 'file-delimited-outline', isMonthly: false },
  categorySales: { icon: 'shopping-outline', isMonthly: false },
  macro: { icon: 'calendar-month-outline', isMonthly: true },
  externalSeries: { icon: 'earth', isMonthly: true },
}

/** Returns the batch's type and, if it has valid rows, their range of dates or months. */
export function describeBatchContent({ type, startDate, endDate }, t, formatter) {
  const typeName = t(`imports.types.${type}.name`)
  if (!startDate) return typeName
  const getPeriodKey = (date) => (IMPORT_TYPES[type].isMonthly ? date.slice(0, 7) : date)
  return `${typeName} · ${formatter.formatPeriodRange(getPeriodKey(startDate), getPeriodKey(endDate))}`
}
