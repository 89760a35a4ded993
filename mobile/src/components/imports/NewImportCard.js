import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getImportTemplate } from '@/api/imports'
import { Button, Card, ChoiceRow, Notice, Stack, Text } from '@/components/common'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useServices } from '@/hooks/useServices'
import { setImportDraft } from '@/stores/importDraftStore'
import { spacing } from '@/theme'

import { IMPORT_TYPES } from './importTypes'
import { useShareServerCsv } from './useShareServerCsv'

const MAX_FILE_BYTES = 10 * 1024 * 1024

export function NewImportCard({ type, onTypeChange }) {
  const { t } = useTranslation()
  const { filePicker } = useServices()
  const isOnline = useIsOnline()
  const shareTemplate = useShareServerCsv(getImportTemplate)
  const [errorMessage, setErrorMessage] = useState(null)

  async function pickFile() {
    setErrorMessage(null)
    const file = await filePicker.pickFile().catch(() => setErrorMessage(t('imports.pickFailed')))
    if (!file) return
    if (file.size > MAX_FILE_BYTES) {
      setErrorMessage(t('imports.fileTooLarge', { fileName: file.name }))
      return
    }
    setImportDraft({ file, type })
    router.navigate('/imports/preview')
  }

  return (
    <Card
      isFlush
      title={t('imports.newImport')}
      action={
        <Button
          variant="text"
          icon="share-variant-outline"
          label={t('imports.template')}
          disabled={shareTemplate.isDisabled}
          onPress={() => shareTemplate.mutate({ type })}
        />
      }
    >
      <View role="radiogroup">
        {Object.keys(IMPORT_TYPES).map((value) => (
          <ChoiceRow
            key={value}
            type="radio"
            label={t(`imports.types.${value}.name`)}
            description={t(`imports.types.${value}.description`)}
            isChecked={value === type}
            onPress={() => onTypeChange(value)}
          />
        ))}
      </View>
      <Stack style={styles.actions}>
        {errorMessage && <Notice tone="red">{errorMessage}</Notice>}
        <Button
          icon="file-upload-outline"
          label={t('imports.chooseFile')}
          disabled={!isOnline}
          onPress={pickFile}
        />
        <Stack gap={spacing.xs}>
          <Text variant="caption">{t(`imports.types.${type}.columns`)}</Text>
          <Text variant="caption">{t('imports.limits')}</Text>
        </Stack>
      </Stack>
    </Card>
  )
}

const styles = StyleSheet.create({
  actions: { padding: spacing.md },
})
