import { Redirect, router } from 'expo-router'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '@/api/errors'
import { EmptyState, Screen } from '@/components/common'
import { useIsOnline } from '@/hooks/useIsOnline'
import { setImportDraft, useImportDraftStore } from '@/stores/importDraftStore'

import { CommitFooter } from './CommitFooter'
import { ImportProgress } from './ImportProgress'
import { LeadingRowsCard } from './LeadingRowsCard'
import { PickedFileCard } from './PickedFileCard'
import { PreviewResult } from './PreviewResult'
import { useImportUpload } from './useImportUpload'

const INVALID_FILE_STATUS = 422

function UploadProgress({ fraction }) {
  const { t } = useTranslation()
  if (fraction >= 1) return <ImportProgress activeStep="check" message={t('imports.checking')} />
  const message = t('imports.uploading', { percent: Math.floor(fraction * 100) })
  return <ImportProgress activeStep="upload" message={message} />
}

function UploadError({ error, onRetry }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const columns = error.details?.columns?.map((column) => t(`imports.headers.${column}`))
  const action =
    error.status === INVALID_FILE_STATUS
      ? { label: t('imports.chooseAnotherFile'), onPress: () => router.back() }
      : { label: t('ui.retry'), onPress: onRetry, disabled: !isOnline }
  return (
    <EmptyState
      icon="file-alert-outline"
      tone="red"
      title={t('imports.nothingImported')}
      message={getErrorMessage({ code: error.code, details: { ...error.details, columns } }, t)}
      action={action}
    />
  )
}

function DraftPreview({ draft }) {
  const upload = useImportUpload(draft)
  const { preview, error } = upload
  const fileCard = <PickedFileCard draft={draft} upload={upload} />

  if (preview) {
    return (
      <Screen
        isWide
        footer={
          <CommitFooter key={preview.id} preview={preview} onRepeatUpload={upload.repeatUpload} />
        }
      >
        <PreviewResult preview={preview} fileCard={fileCard} />
      </Screen>
    )
  }
  if (error) {
    return (
      <Screen>
        {fileCard}
        <UploadError error={error} onRetry={upload.repeatUpload} />
      </Screen>
    )
  }
  return (
    <Screen isWide footer={<UploadProgress fraction={upload.uploadedFraction} />}>
      {fileCard}
      <LeadingRowsCard file={draft.file} />
    </Screen>
  )
}

export function ImportPreviewScreen() {
  const draft = useImportDraftStore((state) => state.draft)
  useEffect(() => () => setImportDraft(null), [])
  return draft ? <DraftPreview draft={draft} /> : <Redirect href="/imports" />
}
