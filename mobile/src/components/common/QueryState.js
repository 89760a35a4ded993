import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '@/api/errors'
import { useIsOnline } from '@/hooks/useIsOnline'

import { EmptyState } from './EmptyState'
import { Notice } from './Notice'
import { Skeleton } from './Skeleton'

const FORBIDDEN_STATUS = 403
const SLOW_REFETCH_MS = 2000

function SlowRefetchNotice() {
  const { t } = useTranslation()
  const [isVisible, setIsVisible] = useState(false)

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SLOW_REFETCH_MS)
    return () => clearTimeout(timer)
  }, [])

  return isVisible && <Notice icon="update">{t('ui.refreshPending')}</Notice>
}

/** Marks cached data whose refetch has failed or is slow, so that it is not taken as current. */
function RefetchNotice({ query, isPolling, retryAction }) {
  const { t } = useTranslation()
  if (query.isRefetchError && (!isPolling || query.error.status === FORBIDDEN_STATUS)) {
    return (
      <Notice tone="amber" title={t('ui.refreshFailed')} action={retryAction}>
        {getErrorMessage(query.error, t)}
      </Notice>
    )
  }
  return query.isRefetching && !isPolling && <SlowRefetchNotice />
}

/**
 * Renders `children(data)`, or else the query's loading, empty, error or offline state. Cached data
 * stays visible when a refetch fails. With `isPolling`, the caller marks stale data itself, and only
 * a 403 adds a notice.
 */
export function QueryState({
  query,
  isEmpty,
  empty,
  skeleton = 'chart',
  isPolling,
  isDark,
  children,
}) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const { data, error } = query
  const retryAction = { label: t('ui.retry'), onPress: () => query.refetch() }

  if (data === undefined) {
    if (!isOnline) {
      return (
        <EmptyState
          icon="cloud-off-outline"
          tone="grey"
          isDark={isDark}
          title={t('ui.notCachedTitle')}
          message={t('ui.notCachedMessage')}
        />
      )
    }
    if (!error) return typeof skeleton === 'string' ? <Skeleton variant={skeleton} /> : skeleton
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        isDark={isDark}
        title={t('ui.loadFailed')}
        message={getErrorMessage(error, t)}
        action={retryAction}
      />
    )
  }

  return (
    <>
      {isOnline && <RefetchNotice query={query} isPolling={isPolling} retryAction={retryAction} />}
      {isEmpty?.(data) ? empty : children?.(data)}
    </>
  )
}
