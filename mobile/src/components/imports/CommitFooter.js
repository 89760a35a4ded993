import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { commitImportBatch } from '@/api/imports'
import { Button, ErrorNotice, Notice, useToast } from '@/components/common'
import { useZoneMutation } from '@/hooks/useZoneMutation'

import { ImportProgress } from './ImportProgress'

// The server answers `not_found` once it has removed an expired preview.
const EXPIRY_ERROR_CODES = ['preview_expired', 'not_found']

export function CommitFooter({ preview, onRepeatUpload }) {
  const { t } = useTranslation()
  const showToast = useToast()
  const commit = useZoneMutation(commitImportBatch, {
    hasInlineError: true,
    onSuccess: (batch) =>
      showToast(t('imports.committed', { count: batch.rowsOk, context: batch.type })),
  })

  if (EXPIRY_ERROR_CODES.includes(commit.error?.code)) {
    return (
      <>
        <Notice tone="amber">{t('errors.preview_expired')}</Notice>
        <Button
          label={t('imports.checkAgain')}
          disabled={commit.isDisabled}
          onPress={onRepeatUpload}
        />
      </>
    )
  }

  const countOptions = { count: preview.rowsOk, context: preview.type }
  if (commit.isPending) {
    return <ImportProgress activeStep="commit" message={t('imports.committing', countOptions)} />
  }
  return (
    <>
      <ErrorNotice error={commit.error} />
      <Button
        label={t('imports.commit', countOptions)}
        disabled={commit.isDisabled || preview.rowsOk === 0}
        onPress={() =>
          commit.mutate({ batchId: preview.id }, { onSuccess: () => router.dismissTo('/imports') })
        }
      />
    </>
  )
}
