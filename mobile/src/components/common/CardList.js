import { FlatList, StyleSheet, View } from 'react-native'

import { colors, radii, spacing } from '@/theme'

import { Divider } from './Card'
import { Stack } from './Layout'
import { useScrollProps } from './useScrollProps'

/** A virtualized list whose rows form one card. `header` precedes it, and `cardHeader` is its top. */
export function CardList({
  data,
  renderItem,
  header,
  cardHeader,

  onRefresh,
  isWide,
  ...flatListProps
}) {
  const scrollProps = useScrollProps({ onRefresh, isWide })

  function renderRow(rowInfo) {
    const isFirst = rowInfo.index === 0
    const isLast = rowInfo.index === data.length - 1
    return (
      <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {isFirst ? cardHeader : <Divider />}
        {renderItem(rowInfo)}
      </View>
    )
  }

  return (
    <FlatList
      {...scrollProps}
      data={data}
      renderItem={renderRow}
      ListHeaderComponent={
        <Stack>
          {header}
          {/* Adds a gap above the rows only if `header` renders something. */}
          <View />
        </Stack>
      }
      {...flatListProps}
    />
  )
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.md },
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
})
