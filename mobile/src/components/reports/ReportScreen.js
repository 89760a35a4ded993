import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { getReport } from '@/api/reports'
import { ScreenFrame } from '@/components/common'
import { ScreenOptions } from '@/components/navigation/ScreenOptions'
import { useFormatter } from '@/hooks/useFormatter'
import { useZoneQuery } from '@/hooks/useZoneQuery'

import { ReportActions } from './ReportActions'
import { ReportPane } from './ReportPane'

export function ReportScreen() {
  const { t } = useTranslation()
  const { formatPeriod } = useFormatter()
  const { reportId } = useLocalSearchParams()
  const query = useZoneQuery('report', getReport, { reportId })
  const report = query.data

  return (
    <ScreenFrame
      footer={
        report && <ReportActions report={report} onDeleted={() => router.dismissTo('/reports')} />
      }
    >
      {report && (
        <ScreenOptions title={t('reports.title', { period: formatPeriod(report.periodKey) })} />
      )}
      <ReportPane query={query} />
    </ScreenFrame>
  )
}
