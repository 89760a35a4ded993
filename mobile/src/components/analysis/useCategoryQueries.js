import { getAnalysis } from '@/api/analysis'
import { useZoneQuery } from '@/hooks/useZoneQuery'

/** Queries the trend and the age split of `params.category`, if it is set. */
export function useCategoryQueries(params) {
  const options = { enabled: Boolean(params.category) }
  return {
    trendQuery: useZoneQuery('analysis', getAnalysis, { ...params, dimension: 'time' }, options),
    ageBandQuery: useZoneQuery(
      'analysis',
      getAnalysis,
      { ...params, dimension: 'ageBand' },
      options,
    ),
  }
}
