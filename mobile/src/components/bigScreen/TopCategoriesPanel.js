import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { ProgressBar, Row } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { darkColors } from '@/theme'

import { Panel, PanelMessage, PanelText } from './Panel'
import { useBigScreenSizes } from './useBigScreenSizes'

function CategoryRow({ rank, category, value, fraction }) {
  const { formatMetric } = useFormatter()
  const { isCompact, barHeight, fontSizes } = useBigScreenSizes()
  const size = isCompact ? 'caption' : 'body'

  return (
    <View accessible style={[styles.row, { gap: isCompact ? 0 : barHeight * 0.7 }]}>
      <Row gap={barHeight}>
        <PanelText size={size} style={[styles.number, { width: fontSizes[size] * 1.4 }]}>
          {rank}
        </PanelText>
        <PanelText size={size} color={darkColors.text} style={styles.fill}>
          {category}
        </PanelText>
        <PanelText size={size} isStrong style={styles.number}>
          {formatMetric('goodsValue', value)}
        </PanelText>
      </Row>
      <ProgressBar
        fraction={fraction}
        color={darkColors.accent}
        style={[styles.track, { height: barHeight }]}
      />
    </View>
  )
}

export function TopCategoriesPanel({ categories }) {
  const { t } = useTranslation()
  const maximum = Number(categories[0]?.value)

  return (
    <Panel title={t('bigScreen.topCategories')}>
      {categories.length === 0 ? (
        <PanelMessage>{t('bigScreen.noRecords')}</PanelMessage>
      ) : (
        <View style={styles.fill}>
          {categories.map(({ category, value }, index) => (
            <CategoryRow
              key={category}
              rank={index + 1}
              category={category}
              value={value}
              fraction={maximum > 0 ? Number(value) / maximum : 0}
            />
          ))}
        </View>
      )}
    </Panel>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { height: '10%', justifyContent: 'center' },
  number: { flexShrink: 0 },
  track: { backgroundColor: darkColors.divider },
})
