import { Redirect, router } from 'expo-router'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '@/api/errors'
import { Button, EmptyState, ProgressBar, Screen } from '@/components/common'
import { useIsOnline } from '@/hooks/useIsOnline'
import { setImportDraft, useImportDraftStore } from '@/stores/importDraftStore'

import { CommitFooter } from './CommitFooter'
import { LeadingRowsCard } from './LeadingRowsCard'
import { PickedFileCard } from './PickedFileCard'
import { PreviewResult } from './PreviewResult'
import { useImportUpload } from './useImportUpload'

const INVALID_FILE_STATUS = 422

function UploadProgress({ fraction }) {
  const { t } = useTranslation()
  const label =
    fraction < 1
      ? t('imports.uploading', { percent: Math.floor(fraction * 100) })
      : t('imports.checking')
  return (
    <>
      <ProgressBar fraction={fraction} label={label} />
      <Button label={label} loading />
    </>
  )
}

function UploadError({ error, onRetry }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const action =
    error.status === INVALID_FILE_STATUS
      ? { label: t('imports.chooseAnotherFile'), onPress: () => router.back() }
      : { label: t('ui.retry'), onPress: onRetry, disabled: !isOnline }
  return (
    <EmptyState
      icon="file-alert-outline"
      tone="red"
      title={t('imports.nothingImported')}
      message={getErrorMessage(error, t)}
      action={action}
    />
  )
}

function DraftPreview({ draft }) {
  const upload = useImportUpload(draft)
  const { preview, error } = upload
  const isUploading = !preview && !error
  const footer = preview ? (
    <CommitFooter key={preview.id} preview={preview} onRepeatUpload={upload.repeatUpload} />
  ) : (
    isUploading && <UploadProgress fraction={upload.uploadedFraction} />
  )

  return (
    <Screen isWide footer={footer}>
      <PickedFileCard draft={draft} upload={upload} />
      {isUploading && <LeadingRowsCard file={draft.file} />}
      {error && <UploadError error={error} onRetry={upload.repeatUpload} />}
      {preview && <PreviewResult preview={preview} />}
    </Screen>
  )
}

export function ImportPreviewScreen() {
  const draft = useImportDraftStore((state) => state.draft)
  useEffect(() => () => setImportDraft(null), [])
  return draft ? <DraftPreview draft={draft} /> : <Redirect href="/imports" />
}
