import { useState } from 'react'

import { searchPolicies } from '@/api/policies'
import { useDebouncedValue } from '@/hooks/useDebouncedValue'
import { useZoneInfiniteQuery } from '@/hooks/useZoneInfiniteQuery'

export const ALL_OPTION = 'all'

const PAGE_SIZE = 20
const DEFAULT_FILTERS = { keyword: '', level: ALL_OPTION, year: ALL_OPTION }
const SINGLE_NON_CJK_CHARACTER_PATTERN = /^[^\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\uf900-\ufaff]$/

export function usePolicySearch() {
  const [filters, setFilters] = useState(DEFAULT_FILTERS)
  const keyword = useDebouncedValue(filters.keyword.trim())
  const isKeywordTooShort = SINGLE_NON_CJK_CHARACTER_PATTERN.test(keyword)
  const filterParams = {
    ...(keyword && !isKeywordTooShort && { keyword }),
    ...(filters.level !== ALL_OPTION && { level: filters.level }),
    ...(filters.year !== ALL_OPTION && { year: filters.year }),
  }
  const query = useZoneInfiniteQuery(
    'policies',
    searchPolicies,
    { ...filterParams, limit: PAGE_SIZE },
    { isSearch: true },
  )

  return {
    query,
    filters,
    isKeywordTooShort,
    isFiltered: Object.keys(filterParams).length > 0,
    updateFilters: (changes) => setFilters((current) => ({ ...current, ...changes })),
    resetFilters: () => setFilters(DEFAULT_FILTERS),
  }
}
