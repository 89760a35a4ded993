import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Button, ChangeBadge, ProgressBar, Row, Text, Touchable } from '@/components/common'
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme'

const TRAILING_WIDTH = 80

function RankedBar({ item, fraction, color }) {
  const { label, valueText, detailText, changePercent, isSelected, onPress } = item
  const hasChange = changePercent !== undefined
  // A fixed width gives every bar the same track length, and so the same scale.
  const width = TRAILING_WIDTH * useWindowDimensions().fontScale
  const detail = detailText ? (
    <Text variant="caption" align="right" style={{ width }}>
      {detailText}
    </Text>
  ) : null

  return (
    <Touchable
      accessible
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.item, isSelected && styles.selected]}
    >
      <Row>
        <Text variant="smallStrong" numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        {valueText ? (
          <Text variant="small" isTabular>
            {valueText}
          </Text>
        ) : null}
        {hasChange ? (
          <View style={styles.change}>
            <ChangeBadge percent={changePercent} />
          </View>
        ) : (
          detail
        )}
      </Row>
      <Row>
        <ProgressBar fraction={fraction} color={item.color ?? color} style={styles.bar} />
        {hasChange && detail}
      </Row>
    </Touchable>
  )
}

/**
 * Horizontal bars relative to the largest `value`. Each item is
 * `{key, label, value, valueText, detailText, changePercent, color, isSelected, onPress}`.
 */
export function RankedBars({ items, color = colors.primary, collapsedCount = Infinity }) {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  const maximum = Math.max(...items.map(({ value }) => Number(value)))

  return (
    <View style={styles.list}>
      {(isExpanded ? items : items.slice(0, collapsedCount)).map((item) => (
        <RankedBar
          key={item.key}
          item={item}
          color={color}
          fraction={maximum > 0 ? Number(item.value) / maximum : 0}
        />
      ))}
      {items.length > collapsedCount && (
        <Button
          variant="text"
          label={isExpanded ? t('ui.showFewer') : t('ui.showAll', { total: items.length })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { marginVertical: -spacing.xs },
  item: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'space-evenly',
    gap: 2,
    padding: 6,
    marginHorizontal: -6,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.page },
  label: { flex: 1, fontWeight: '600' },
  change: { minWidth: TRAILING_WIDTH, alignItems: 'flex-end' },
  bar: { flex: 1 },
})
