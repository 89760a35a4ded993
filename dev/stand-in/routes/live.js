const SAMPLE_TOTALS = {
  goodsValue: { value: '2400.00', importValue: '1800.00', exportValue: '600.00' },
  orderCount: { value: '12', importValue: '9', exportValue: '3' },
  freightKg: { value: '16.000', importValue: '12.000', exportValue: '4.000' },
  taxPaid: { value: '160.00', importValue: '120.00', exportValue: '40.00' },
}
const NO_VALUES = { value: null, importValue: null, exportValue: null }
const RECORD_HOUR = 13
const NEWEST_RECORD_AT = '2026-04-11T13:51:00+08:00'

/** The fields that Live and the big screen share: 14:00 on 11 April 2026 in Asia/Shanghai. */
export function createDaySummary() {
  return {
    date: '2026-04-11',
    generatedAt: '2026-04-11T14:00:00+08:00',
    dayEndsAt: '2026-04-12T00:00:00+08:00',
    currentHour: 14,
    hasRecords: true,
    newestRecordAt: NEWEST_RECORD_AT,
    tiles: Object.entries(SAMPLE_TOTALS).map(([metric, values]) => ({
      metric,
      ...values,
      importSharePercent: '75.0',
      changePercent: '8.4',
      untimedValue: null,
    })),
    sources: ['customs', 'warehouse', 'mall'].map((source) => ({
      source,
      isCounted: source === 'customs',
      newestRecordAt: NEWEST_RECORD_AT,
      totals: SAMPLE_TOTALS,
    })),
  }
}

function createHourPoints(values) {
  return Array.from({ length: 24 }, (_, hour) => ({
    hour,
    ...(hour === RECORD_HOUR ? values : NO_VALUES),
    previousDayValue: null,
  }))
}

export function createState() {
  const hours = Object.fromEntries(
    Object.entries(SAMPLE_TOTALS).map(([metric, values]) => [metric, createHourPoints(values)]),
  )
  return { live: { ...createDaySummary(), hours, latestDataDate: '2026-04-11' } }
}

export function setOrderCount(state, value) {
  state.live.tiles.find((tile) => tile.metric === 'orderCount').value = value
}

export const routes = [{ route: 'GET /live', handle: ({ state }) => state.live }]
