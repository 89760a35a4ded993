import { formatHour } from './hourFormat'

/** Names the hours that the changes of a day's summary compare. */
export function describeComparison({ currentHour }, isToday, t) {
  if (currentHour === null) return t('live.changeOnPreviousDay')
  if (currentHour === 0) return t('live.changeAfterFirstHour')
  const hour = formatHour(currentHour)
  return t(isToday ? 'live.changeOnYesterdayUntil' : 'live.changeOnPreviousDayUntil', { hour })
}
