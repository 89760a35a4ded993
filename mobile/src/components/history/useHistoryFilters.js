import { useCallback, useState } from 'react'

import { countBuckets, getDefaultRange, GRANULARITIES, resolveRange } from './ranges'

const INITIAL_STATE = {
  scope: 'zone',
  granularity: 'month',
  direction: 'both',
  metric: 'goodsValue',
  chartType: 'bar',
  range: getDefaultRange('month'),
  // The `{granularity, range}` of each view that the user drilled down from.
  parentViews: [],
}

/** Keeps dates that the user chose. A rolling preset or a drill-down belongs to one granularity. */
function changeGranularity({ range, parentViews }, granularity) {
  const keepsRange = !range.latestCount && parentViews.length === 0
  return { granularity, range: keepsRange ? range : getDefaultRange(granularity), parentViews: [] }
}

/**
 * Holds the choices of the History screen, and derives the requested dates from them.
 * @param {import('@/api/history').Schemas['HistoryCoverage']} historyCoverage
 */
export function useHistoryFilters({ today, scopes }) {
  const [state, setState] = useState(INITIAL_STATE)
  const { scope, granularity, range, parentViews } = state
  const coverage = { today, ...scopes[scope][granularity] }
  const dates = resolveRange(range, granularity, coverage)
  const updateState = (changes) => setState({ ...state, ...changes })

  const drillDown = useCallback((periodKey) => {
    setState((current) => ({
      ...current,
      granularity: GRANULARITIES[current.granularity].finer,
      range: { periodKey },
      parentViews: [
        ...current.parentViews,
        { granularity: current.granularity, range: current.range },
      ],
    }))
  }, [])

  function setScope(newScope) {
    const isSupported = granularity in scopes[newScope]
    updateState({ scope: newScope, ...(!isSupported && changeGranularity(state, 'month')) })
  }

  return {
    ...state,
    coverage,
    dates,
    bucketCount: countBuckets(dates, granularity),
    supportedGranularities: Object.keys(scopes[scope]),
    setScope,
    setGranularity: (newGranularity) => updateState(changeGranularity(state, newGranularity)),
    setRange: (newRange) => updateState({ range: newRange, parentViews: [] }),
    setDirection: (direction) => updateState({ direction }),
    setMetric: (metric) => updateState({ metric }),
    setChartType: (chartType) => updateState({ chartType }),
    drillDown: GRANULARITIES[granularity].finer in scopes[scope] ? drillDown : undefined,
    drillUp: () => updateState({ ...parentViews.at(-1), parentViews: parentViews.slice(0, -1) }),
  }
}
