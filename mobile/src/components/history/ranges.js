import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { addYears } from 'date-fns/addYears'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths'
import { differenceInCalendarYears } from 'date-fns/differenceInCalendarYears'
import { parseISO } from 'date-fns/parseISO'

import { formatIsoDate, getPeriodType } from '@/utils/dateFormat'

/**
 * @typedef {{startDate: string, endDate: string}} DateRange Inclusive ISO dates.
 * @typedef {{latestCount: number} | {periodKey: string} | DateRange} RangeChoice
 */

export const GRANULARITIES = {
  day: {
    keyLength: 10,
    addBuckets: addDays,
    getOffset: differenceInCalendarDays,
    presetCounts: [7, 30, 90, 365],
    defaultCount: 30,
    coarser: 'month',
  },
  month: {
    keyLength: 7,
    addBuckets: addMonths,
    getOffset: differenceInCalendarMonths,
    presetCounts: [6, 12, 24, 72],
    defaultCount: 12,
    coarser: 'year',
    finer: 'day',
  },
  year: {
    keyLength: 4,
    addBuckets: addYears,
    getOffset: differenceInCalendarYears,
    presetCounts: [3, 5, 10, 20],
    defaultCount: 10,
    finer: 'month',
  },
}

export function getPeriodKey(date, granularity) {
  return date.slice(0, GRANULARITIES[granularity].keyLength)
}

function getPeriodRange(periodKey) {
  const start = parseISO(periodKey)
  const nextStart = GRANULARITIES[getPeriodType(periodKey)].addBuckets(start, 1)
  return { startDate: formatIsoDate(start), endDate: formatIsoDate(addDays(nextStart, -1)) }
}

/** Returns the date on which presets end. It is in the future only if all of the data is. */
function getAnchorDate({ latestDataDate, dataRange, today }) {
  return latestDataDate ?? dataRange?.endDate ?? today
}

/** Returns the newest `latestCount` buckets, without those that precede the data. */
function getLatestRange(latestCount, granularity, coverage) {
  const endDate = getAnchorDate(coverage)
  const lastBucket = parseISO(getPeriodKey(endDate, granularity))
  const startDate = formatIsoDate(
    GRANULARITIES[granularity].addBuckets(lastBucket, 1 - latestCount),
  )
  const firstDataDate = coverage.dataRange?.startDate ?? startDate
  return { startDate: firstDataDate > startDate ? firstDataDate : startDate, endDate }
}

/**
 * @param {RangeChoice} range
 * @returns {DateRange}
 */
export function resolveRange(range, granularity, coverage) {
  if (range.latestCount) return getLatestRange(range.latestCount, granularity, coverage)
  return range.periodKey ? getPeriodRange(range.periodKey) : range
}

export function getDefaultRange(granularity) {
  return { latestCount: GRANULARITIES[granularity].defaultCount }
}

/** @returns {RangeChoice[]} The rolling presets, then the newest two calendar months or years. */
export function listPresets(granularity, coverage) {
  const { presetCounts, coarser } = GRANULARITIES[granularity]
  const rollingPresets = presetCounts.map((latestCount) => ({ latestCount }))
  if (!coarser) return rollingPresets
  const anchor = parseISO(getAnchorDate(coverage))
  const calendarPresets = [0, -1].map((offset) => {
    const date = formatIsoDate(GRANULARITIES[coarser].addBuckets(anchor, offset))
    return { periodKey: getPeriodKey(date, coarser) }
  })
  return [...rollingPresets, ...calendarPresets]
}

export function countBuckets({ startDate, endDate }, granularity) {
  return GRANULARITIES[granularity].getOffset(parseISO(endDate), parseISO(startDate)) + 1
}

export function formatBucketRange({ startDate, endDate }, granularity, formatter) {
  return formatter.formatPeriodRange(
    getPeriodKey(startDate, granularity),
    getPeriodKey(endDate, granularity),
  )
}
