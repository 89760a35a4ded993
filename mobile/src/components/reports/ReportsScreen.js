import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { getReport, listReports } from '@/api/reports'
import {
  Columns,
  EmptyState,
  readableWidthStyle,
  ScreenFrame,
  ScrollPane,
} from '@/components/common'
import { useIsTablet } from '@/hooks/useIsTablet'
import { usePermissions } from '@/hooks/usePermissions'
import { useZoneInfiniteQuery } from '@/hooks/useZoneInfiniteQuery'
import { useZoneQuery } from '@/hooks/useZoneQuery'
import { spacing } from '@/theme'

import { GenerationError } from './GenerationError'
import { ReportActions } from './ReportActions'
import { ReportForm } from './ReportForm'
import { ReportList } from './ReportList'
import { ReportPane } from './ReportPane'
import { useReportGeneration } from './useReportGeneration'

// Below this width, times the font scale, two panes cannot hold the form and a report's tables.
const SPLIT_LAYOUT_MIN_WIDTH = 720

function openReport(report) {
  router.navigate(`/reports/${report.id}`)
}

function PhoneLayout({ listQuery, canCreateReports }) {
  const generation = useReportGeneration(openReport)
  const header = canCreateReports && (
    <>
      <ReportForm generation={generation} />
      {generation.error && <GenerationError error={generation.error} />}
    </>
  )
  return <ReportList query={listQuery} header={header} onSelect={openReport} />
}

function SelectedReport({ reportId, onDeleted }) {
  const query = useZoneQuery('report', getReport, { reportId })
  return (
    <>
      {query.data && (
        <ReportActions
          report={query.data}
          onDeleted={onDeleted}
          style={[readableWidthStyle, styles.actions]}
        />
      )}
      <ReportPane query={query} />
    </>
  )
}

function PreviewArea({ reportId, generationError, onDeleted }) {
  const { t } = useTranslation()
  if (reportId && !generationError) {
    return <SelectedReport key={reportId} reportId={reportId} onDeleted={onDeleted} />
  }
  return (
    <ScrollPane>
      {generationError ? (
        <GenerationError error={generationError} />
      ) : (
        <EmptyState
          icon="file-eye-outline"
          tone="grey"
          title={t('reports.previewTitle')}
          message={t('reports.previewMessage')}
        />
      )}
    </ScrollPane>
  )
}

function TabletLayout({ listQuery, canCreateReports }) {
  const [chosenId, setChosenId] = useState(null)
  const generation = useReportGeneration((report) => setChosenId(report.id))
  const selectedId = chosenId ?? listQuery.data?.items[0]?.id

  function selectReport(report) {
    if (generation.isError) generation.reset()
    setChosenId(report.id)
  }

  return (
    <Columns
      isFullHeight
      leftFlex={2}
      rightFlex={3}
      left={
        <ReportList
          query={listQuery}
          header={canCreateReports && <ReportForm generation={generation} />}
          selectedId={generation.isError ? null : selectedId}
          onSelect={selectReport}
        />
      }
      right={
        <PreviewArea
          reportId={selectedId}
          generationError={generation.error}
          onDeleted={() => setChosenId(null)}
        />
      }
    />
  )
}

export function ReportsScreen() {
  const { width, fontScale } = useWindowDimensions()
  const isSplit = useIsTablet() && width >= SPLIT_LAYOUT_MIN_WIDTH * fontScale
  const Layout = isSplit ? TabletLayout : PhoneLayout
  const { canCreateReports } = usePermissions()
  const listQuery = useZoneInfiniteQuery('reports', listReports)
  return (
    <ScreenFrame>
      <Layout listQuery={listQuery} canCreateReports={canCreateReports} />
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  actions: { padding: spacing.lg, paddingBottom: 0, marginBottom: -spacing.md },
})
