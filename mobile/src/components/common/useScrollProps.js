import { useState } from 'react'
import { RefreshControl, StyleSheet } from 'react-native'

import { useIsOnline } from '@/hooks/useIsOnline'
import { colors, READABLE_WIDTH, spacing } from '@/theme'

/** Returns the props that every scrolling page shares: padding, width and pull to refresh. */
export function useScrollProps({ onRefresh, isWide }) {
  const isOnline = useIsOnline()
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function handleRefresh() {
    setIsRefreshing(true)
    try {
      // A refetch is paused while offline, so its promise would keep the spinner on screen.
      if (isOnline) await onRefresh()
    } finally {
      setIsRefreshing(false)
    }
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, !isWide && readableWidthStyle],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={handleRefresh}
        colors={[colors.primary]}
        tintColor={colors.primary}
      />
    ),
  }
}

export const readableWidthStyle = { alignSelf: 'center', width: '100%', maxWidth: READABLE_WIDTH }

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
})
