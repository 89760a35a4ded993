import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { deleteReport } from '@/api/reports'
import { Button, IconButton, Row, useConfirm, useToast } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { usePermissions } from '@/hooks/usePermissions'
import { useServices } from '@/hooks/useServices'
import { useZoneMutation } from '@/hooks/useZoneMutation'
import { colors } from '@/theme'

import { buildPrintableReport } from './pdf/reportHtml'

function ShareButton({ report }) {
  const { t } = useTranslation()
  const { printing } = useServices()
  const showToast = useToast()
  const sharing = useMutation({
    mutationFn: () => printing.sharePdf(buildPrintableReport(report)),
    onError: () => showToast(t('ui.shareFailed')),
  })

  return (
    <Button
      icon="share-variant-outline"
      label={t('reports.share')}
      loading={sharing.isPending}
      onPress={() => sharing.mutate()}
      style={styles.shareButton}
    />
  )
}

function DeleteButton({ report, onDeleted }) {
  const { t } = useTranslation()
  const { formatPeriod } = useFormatter()
  const confirmAction = useConfirm()
  const showToast = useToast()
  const deletion = useZoneMutation(deleteReport, {
    onSuccess: () => showToast(t('reports.deleted')),
  })

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('reports.deleteTitle'),
      message: t('reports.deleteMessage', {
        period: formatPeriod(report.periodKey),
        version: report.version,
      }),
      confirmLabel: t('ui.delete'),
    })
    if (isConfirmed) deletion.mutate({ reportId: report.id }, { onSuccess: () => onDeleted() })
  }

  return (
    <IconButton
      icon="trash-can-outline"
      label={t('reports.delete')}
      color={colors.danger}
      disabled={deletion.isDisabled}
      onPress={confirmDeletion}
    />
  )
}

export function ReportActions({ report, onDeleted, style }) {
  const { canCreateReports } = usePermissions()
  return (
    <Row style={style}>
      <ShareButton report={report} />
      {report.isOwn && canCreateReports && <DeleteButton report={report} onDeleted={onDeleted} />}
    </Row>
  )
}

const styles = StyleSheet.create({
  shareButton: { flex: 1 },
})
