import { useState } from 'react'

import { Card, Columns, Sheet } from '@/components/common'
import { useIsTablet } from '@/hooks/useIsTablet'

import { BreakdownCard } from './BreakdownCard'
import { CategoryDetail } from './CategoryDetail'
import { DecliningCategoriesCard } from './DecliningCategoriesCard'
import { SummaryCard } from './SummaryCard'
import { useCategoryQueries } from './useCategoryQueries'

/** A category's detail opens in a sheet on a phone. A tablet shows it beside the ranking. */
export function AnalysisResult({ analysis, filters, onFiltersChange }) {
  const isTablet = useIsTablet()
  const [selectedCategory, setSelectedCategory] = useState(null)
  const defaultCategory =
    isTablet && analysis.dimension === 'category' ? analysis.items[0]?.dimensionValue : null
  const category = selectedCategory ?? defaultCategory
  const { periodKey } = analysis
  const categoryQueries = useCategoryQueries({ ...filters, periodKey, category })
  const detail = category && (
    <CategoryDetail {...categoryQueries} periodKey={periodKey} filters={filters} />
  )

  return (
    <>
      <Columns
        left={
          <>
            <SummaryCard analysis={analysis} filters={filters} onFiltersChange={onFiltersChange} />
            <BreakdownCard
              analysis={analysis}
              filters={filters}
              selectedCategory={category}
              onSelectCategory={setSelectedCategory}
            />
          </>
        }
        right={
          <>
            {isTablet && detail && <Card title={category}>{detail}</Card>}
            <DecliningCategoriesCard analysis={analysis} onSelectCategory={setSelectedCategory} />
          </>
        }
      />
      <Sheet
        visible={!isTablet && Boolean(category)}
        title={category}
        onClose={() => setSelectedCategory(null)}
      >
        {detail}
      </Sheet>
    </>
  )
}
