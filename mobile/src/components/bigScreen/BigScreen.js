import { StatusBar } from 'expo-status-bar'
import { StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { getBigScreenSummary } from '@/api/bigScreen'
import { QueryState, Stack } from '@/components/common'
import { closeScreen } from '@/components/navigation/closeScreen'
import { useIsDayOver } from '@/hooks/useIsDayOver'
import { usePollingQuery } from '@/hooks/usePollingQuery'
import { darkColors } from '@/theme'

import { BigScreenHeader } from './BigScreenHeader'
import { Dashboard, DashboardSkeleton } from './Dashboard'
import { useBigScreenSizes } from './useBigScreenSizes'
import { usePresentationMode } from './usePresentationMode'

export function BigScreen() {
  const { gap, padding } = useBigScreenSizes()
  const { query, isStale } = usePollingQuery('bigScreen', getBigScreenSummary)
  const isDayOver = useIsDayOver(query)
  usePresentationMode(closeScreen)

  return (
    <SafeAreaView testID="big-screen" style={styles.page}>
      <StatusBar hidden />
      <Stack gap={gap} style={[styles.content, { padding, paddingHorizontal: padding * 1.5 }]}>
        <BigScreenHeader
          summary={query.data}
          isStale={isStale}
          isDayOver={isDayOver}
          onExit={closeScreen}
        />
        <QueryState query={query} isPolling isDark skeleton={<DashboardSkeleton />}>
          {(summary) => <Dashboard summary={summary} isStale={isStale} isDayOver={isDayOver} />}
        </QueryState>
      </Stack>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: darkColors.page },
  content: { flex: 1 },
})
