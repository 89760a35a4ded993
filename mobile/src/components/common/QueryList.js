import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'

import { colors, spacing } from '@/theme'

import { CardList } from './CardList'
import { Notice } from './Notice'
import { QueryState } from './QueryState'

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

/** A `CardList` of an infinite `query`, with the query's states, its paging and pull to refresh. */
export function QueryList({ query, data = query.data?.items ?? [], header, empty, ...listProps }) {
  // FlatList reports its end only once, so it has no handler while a page cannot be requested.
  const canFetchNextPage = query.hasNextPage && !query.isFetching && !query.isFetchNextPageError

  return (
    <CardList
      data={data}
      header={
        <>
          {header}
          <QueryState
            query={query}
            skeleton="list"
            isEmpty={() => data.length === 0}
            empty={empty}
          />
        </>
      }
      ListFooterComponent={<NextPageState query={query} />}
      ListFooterComponentStyle={styles.footer}
      onEndReached={canFetchNextPage ? () => query.fetchNextPage() : undefined}
      onRefresh={query.refetch}
      {...listProps}
    />
  )
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.md },
})
