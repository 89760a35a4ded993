import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Card, FilterPill, ListRow, Row, Text } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { spacing } from '@/theme'

import { describeBatchContent, IMPORT_TYPES } from './importTypes'

const AUTOMATIC_ENCODING = 'automatic'
const ENCODING_OPTIONS = [
  { value: 'utf-8', label: 'UTF-8' },
  { value: 'gb18030', label: 'GB18030 (GBK)' },
  { value: 'utf-16', label: 'UTF-16' },
  { value: 'windows-1252', label: 'Windows-1252' },
]

function EncodingRow({ encoding, onChange }) {
  const { t } = useTranslation()
  const automaticOption = { value: AUTOMATIC_ENCODING, label: t('imports.automaticEncoding') }
  return (
    <Row isSpread style={styles.encodingRow}>
      <Text variant="caption">{t('imports.encodingHint')}</Text>
      <FilterPill
        label={t('imports.encoding')}
        options={[automaticOption, ...ENCODING_OPTIONS]}
        value={encoding ?? AUTOMATIC_ENCODING}
        onChange={(value) => onChange(value === AUTOMATIC_ENCODING ? undefined : value)}
      />
    </Row>
  )
}

export function PickedFileCard({ draft, upload }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { preview } = upload
  return (
    <Card isFlush>
      <ListRow
        icon={IMPORT_TYPES[draft.type].icon}
        title={draft.file.name}
        subtitle={describeBatchContent(preview ?? draft, t, formatter)}
      />
      {(preview || upload.error) && (
        <EncodingRow encoding={upload.encoding} onChange={upload.uploadFile} />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  encodingRow: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
})
