import { useTranslation } from 'react-i18next'

import { CardHeader, EmptyState, QueryList } from '@/components/common'
import { usePermissions } from '@/hooks/usePermissions'

import { PolicyRow } from './PolicyRow'
import { PolicySearchBar } from './PolicySearchBar'

function NoPolicies({ search }) {
  const { t } = useTranslation()
  const { canManageZone } = usePermissions()
  if (search.query.isPlaceholderData) return null
  if (search.isFiltered) {
    return (
      <EmptyState
        icon="text-search"
        title={t('policies.noMatchTitle')}
        message={t('policies.noMatchMessage')}
        secondaryAction={{ label: t('policies.showAll'), onPress: search.resetFilters }}
      />
    )
  }
  return (
    <EmptyState
      icon="book-open-page-variant-outline"
      title={t('policies.emptyTitle')}
      message={canManageZone ? t('policies.emptyStewardMessage') : t('policies.emptyMessage')}
    />
  )
}

function ResultHeader({ query }) {
  const { t } = useTranslation()
  const { totalCount, highlightTerms } = query.data
  if (query.isPlaceholderData) return <CardHeader title={t('policies.searching')} />
  return (
    <CardHeader
      title={t('policies.count', { count: totalCount })}
      caption={
        highlightTerms.length > 0 ? t('policies.titleMatchesFirst') : t('policies.newestFirst')
      }
    />
  )
}

export function PolicyList({ search, selectedId, onSelect }) {
  const { query } = search
  return (
    <QueryList
      query={query}
      keyboardDismissMode="on-drag"
      header={<PolicySearchBar search={search} />}
      empty={<NoPolicies search={search} />}
      cardHeader={<ResultHeader query={query} />}
      renderItem={({ item }) => (
        <PolicyRow
          policy={item}
          isSelected={item.id === selectedId}
          onPress={() => onSelect(item.id)}
        />
      )}
    />
  )
}
