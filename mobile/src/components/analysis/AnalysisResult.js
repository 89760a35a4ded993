import { useState } from 'react'

import { Card, Columns, Sheet } from '@/components/common'
import { useIsTablet } from '@/hooks/useIsTablet'

import { BreakdownCard } from './BreakdownCard'
import { CategoryDetail } from './CategoryDetail'
import { DecliningCategoriesCard } from './DecliningCategoriesCard'
import { SummaryCard } from './SummaryCard'
import { useCategoryQueries } from './useCategoryQueries'

/** A tablet shows a category's detail beside the category ranking. Elsewhere it opens in a sheet. */
export function AnalysisResult({ analysis, filters, onFiltersChange }) {
  const isTablet = useIsTablet()
  const [selectedCategory, setSelectedCategory] = useState(null)
  const { dimension, items, periodKey } = analysis
  const hasInlineDetail = isTablet && dimension === 'category'
  const category = selectedCategory ?? (hasInlineDetail ? items[0]?.dimensionValue : null)
  const categoryQueries = useCategoryQueries({ ...filters, periodKey, category })

  const summary = (
    <SummaryCard analysis={analysis} filters={filters} onFiltersChange={onFiltersChange} />
  )
  const breakdown = (
    <BreakdownCard
      analysis={analysis}
      filters={filters}
      selectedCategory={category}
      onSelectCategory={setSelectedCategory}
    />
  )
  const decliningCategories = (
    <DecliningCategoriesCard analysis={analysis} onSelectCategory={setSelectedCategory} />
  )
  const detail = <CategoryDetail {...categoryQueries} periodKey={periodKey} filters={filters} />

  return (
    <>
      {isTablet && !hasInlineDetail ? (
        <Columns
          left={
            <>
              {summary}
              {decliningCategories}
            </>
          }
          right={breakdown}
        />
      ) : (
        <Columns
          left={
            <>
              {summary}
              {breakdown}
            </>
          }
          right={
            <>
              {hasInlineDetail && <Card title={category}>{detail}</Card>}
              {decliningCategories}
            </>
          }
        />
      )}
      <Sheet
        visible={!hasInlineDetail && Boolean(category)}
        title={category}
        onClose={() => setSelectedCategory(null)}
      >
        {detail}
      </Sheet>
    </>
  )
}
