import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { deleteImportBatch } from '@/api/imports'
import { Button, ErrorNotice, Sheet, Stack, Text, useConfirm, useToast } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { useZoneMutation } from '@/hooks/useZoneMutation'
import { spacing } from '@/theme'

import { describeBatchContent } from './importTypes'
import { RowCountTiles } from './RowCountTiles'

export function BatchSheet({ batch, onClose }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const confirmAction = useConfirm()
  const showToast = useToast()
  const { fileName } = batch
  const deletion = useZoneMutation(deleteImportBatch, {
    hasInlineError: true,
    onSuccess: () => showToast(t('imports.deleted', { fileName })),
  })

  async function deleteBatch() {
    const isConfirmed = await confirmAction({
      title: t('imports.deleteTitle', { fileName }),
      message: t('imports.deleteMessage', { count: batch.rowsOk, context: batch.type }),
      confirmLabel: t('ui.delete'),
    })
    if (isConfirmed) deletion.mutate({ batchId: batch.id }, { onSuccess: onClose })
  }

  function openRejectedRows() {
    onClose()
    router.navigate(`/imports/${batch.id}`)
  }

  return (
    <Sheet visible title={fileName} onClose={onClose}>
      <Stack gap={spacing.xs}>
        <Text>{describeBatchContent(batch, t, formatter)}</Text>
        <Text variant="caption">
          {batch.ingestDate
            ? t('imports.sentBySystem', { date: formatter.formatDate(batch.ingestDate) })
            : t('imports.importedBy', {
                email: batch.createdBy,
                time: formatter.formatDateTime(batch.createdAt),
              })}
        </Text>
      </Stack>
      <RowCountTiles batch={batch} onOpenRejectedRows={openRejectedRows} />
      <ErrorNotice error={deletion.error} />
      {batch.rowsRejected > 0 && (
        <Button
          variant="secondary"
          label={t('imports.allRejectedRows')}
          onPress={openRejectedRows}
        />
      )}
      <Button
        variant="danger"
        icon="delete-outline"
        label={t('imports.deleteBatch')}
        loading={deletion.isPending}
        disabled={deletion.isDisabled}
        onPress={deleteBatch}
      />
    </Sheet>
  )
}
