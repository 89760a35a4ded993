import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Stack } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { METRICS } from '@/utils/dimensions'

import { MetricTiles } from './MetricTiles'
import { Panel } from './Panel'
import { TopCategoriesPanel } from './TopCategoriesPanel'
import { TrendPanel } from './TrendPanel'
import { useBigScreenSizes } from './useBigScreenSizes'
import { ZoneLayoutPanel } from './ZoneLayoutPanel'

function PanelGrid({ sidePanel, children }) {
  const { isPortrait, gap } = useBigScreenSizes()
  return (
    <Stack gap={gap} style={[styles.fill, !isPortrait && styles.row]}>
      <Stack gap={gap} style={styles.mainPanels}>
        {children}
      </Stack>
      {sidePanel}
    </Stack>
  )
}

export function DashboardSkeleton() {
  const { t } = useTranslation()
  const { gap } = useBigScreenSizes()
  return (
    <Stack accessible aria-busy aria-label={t('ui.loading')} gap={gap} style={styles.fill}>
      <Stack gap={gap} style={styles.skeletonTiles}>
        {METRICS.map((metric) => (
          <Panel key={metric} />
        ))}
      </Stack>
      <PanelGrid sidePanel={<Panel />}>
        <Panel />
        <Panel />
      </PanelGrid>
    </Stack>
  )
}

export function Dashboard({ summary, isStale, isDayOver }) {
  const { t } = useTranslation()
  const { formatShortDate } = useFormatter()
  const dayLabel = isDayOver ? formatShortDate(summary.date) : t('bigScreen.today')

  return (
    <>
      <MetricTiles tiles={summary.tiles} dayLabel={dayLabel} isStale={isStale} />
      <PanelGrid sidePanel={<TopCategoriesPanel categories={summary.topCategories} />}>
        <ZoneLayoutPanel sources={summary.sources} dayLabel={dayLabel} isStale={isStale} />
        <TrendPanel trend={summary.trend} />
      </PanelGrid>
    </>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  mainPanels: { flex: 2 },
  row: { flexDirection: 'row' },
  skeletonTiles: { flexDirection: 'row', height: '18%' },
})
