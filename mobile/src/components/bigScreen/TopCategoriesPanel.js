import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import { Row } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { useLayoutSize } from '@/hooks/useLayoutSize'
import { colors, darkColors } from '@/theme'

import { Panel, PanelMessage, PanelText } from './Panel'
import { useBigScreenSizes } from './useBigScreenSizes'

/** Measures its width, because Android does not resolve SVG percentages again after a rotation. */
function GradientBar({ fraction, height }) {
  const [{ width }, handleLayout] = useLayoutSize()
  const shape = { height, rx: height / 2 }
  return (
    <View onLayout={handleLayout}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id="bar-gradient">
            <Stop offset={0} stopColor={colors.primary} />
            <Stop offset={1} stopColor={darkColors.highlight} />
          </LinearGradient>
        </Defs>
        <Rect {...shape} width={width} fill={darkColors.divider} />
        <Rect {...shape} width={width * fraction} fill="url(#bar-gradient)" />
      </Svg>
    </View>
  )
}

function CategoryRow({ rank, category, value, fraction }) {
  const { formatMetric } = useFormatter()
  const { isCompact, isPortrait, barHeight, fontSizes } = useBigScreenSizes()
  const size = isCompact ? 'caption' : 'body'

  return (
    <View
      accessible
      style={[
        styles.row,
        isPortrait && styles.twoColumnRow,
        { gap: isCompact ? 0 : barHeight * 0.7 },
      ]}
    >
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
      <GradientBar fraction={fraction} height={barHeight} />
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
        <View style={styles.list}>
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
  list: { flex: 1, flexWrap: 'wrap', alignContent: 'space-between' },
  // Both heights are under an exact fraction, so that rounding cannot wrap a column's last row.
  row: { width: '100%', height: '9.9%', justifyContent: 'center' },
  twoColumnRow: { width: '48%', height: '19.8%' },
  number: { flexShrink: 0 },
})
