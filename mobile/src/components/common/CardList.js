import { useTranslation } from 'react-i18next'
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native'

import { colors, radii, spacing } from '@/theme'

import { Divider } from './Card'
import { Stack } from './Layout'
import { Notice } from './Notice'
import { useScrollProps } from './useScrollProps'

function NextPageState({ query }) {
  const { t } = useTranslation()
  if (query.isFetchingNextPage) {
    return <ActivityIndicator color={colors.primary} aria-label={t('ui.loading')} />
  }
  if (!query.isFetchNextPageError) return null
  return (
    <Notice tone="amber" action={{ label: t('ui.retry'), onPress: () => query.fetchNextPage() }}>
      {t('ui.loadMoreFailed')}
    </Notice>
  )
}

/**
 * A virtualized list whose rows form one card. `header` precedes the card, `cardHeader` is its top,
 * and `query` is an infinite query whose next page loads at the end of the list.
 */
export function CardList({
  data,
  renderItem,
  header,
  cardHeader,
  empty,
  query,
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

  function fetchNextPage() {
    if (query?.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      query.fetchNextPage()
  }

  return (
    <FlatList
      {...scrollProps}
      data={data}
      renderItem={renderRow}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListEmptyComponent={<Stack>{empty}</Stack>}
      ListFooterComponent={query && <NextPageState query={query} />}
      ListFooterComponentStyle={styles.footer}
      onEndReached={fetchNextPage}
      {...flatListProps}
    />
  )
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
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
