import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Card, ChangeBadge, ListRow, Row, Text } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { spacing } from '@/theme'

function DecliningCategoryRow({ category, metric, onPress }) {
  const { t } = useTranslation()
  const { formatMetric } = useFormatter()
  const formatValue = (value) => formatMetric(metric, value)

  return (
    <ListRow
      icon="trending-down"
      tone="amber"
      title={category.dimensionValue}
      subtitle={
        <>
          <Text variant="caption">{`${formatValue(category.earlierValue)} → ${formatValue(category.comparedValue)}`}</Text>
          <Row isWrapping gap={spacing.xs}>
            <ChangeBadge isPlain percent={category.yearOnYearPercent} style={styles.yearOnYear} />
            <Text variant="caption">{t('terms.yearOnYear')}</Text>
          </Row>
        </>
      }
      trailing={<ChangeBadge percent={category.changePercent} />}
      onPress={onPress}
    />
  )
}

export function DecliningCategoriesCard({ analysis, onSelectCategory }) {
  const { t } = useTranslation()
  const { decliningCategories, metric, previous } = analysis
  const emptyRowProps = previous?.earlierValue
    ? { icon: 'check', tone: 'green', title: t('analysis.weakPoints.none') }
    : { icon: 'minus', tone: 'grey', title: t('analysis.weakPoints.noComparison') }

  return (
    <Card
      isFlush
      testID="declining-categories"
      title={t('analysis.weakPoints.title')}
      caption={t('analysis.weakPoints.caption')}
    >
      {decliningCategories.length === 0 && <ListRow {...emptyRowProps} />}
      {decliningCategories.map((category) => (
        <DecliningCategoryRow
          key={category.dimensionValue}
          category={category}
          metric={metric}
          onPress={() => onSelectCategory(category.dimensionValue)}
        />
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  yearOnYear: { fontSize: 11, flexShrink: 0 },
})
