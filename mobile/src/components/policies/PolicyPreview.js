import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { EmptyState, ScrollPane, Text } from '@/components/common'
import { useDebouncedValue } from '@/hooks/useDebouncedValue'

import { DocumentFrame } from './DocumentFrame'
import { PolicyDocument } from './PolicyDocument'
import { parseFormValues } from './policyFields'

export function PolicyPreview({ control }) {
  const { t } = useTranslation()
  const draft = parseFormValues(useWatch({ control }))
  const body = useDebouncedValue(draft.body)

  if (!draft.title && !body) {
    return (
      <ScrollPane>
        <EmptyState
          icon="file-eye-outline"
          tone="grey"
          title={t('policies.emptyPreviewTitle')}
          message={t('policies.emptyPreviewMessage')}
        />
      </ScrollPane>
    )
  }
  return (
    <DocumentFrame>
      <PolicyDocument
        policy={{ ...draft, body }}
        notice={<Text variant="label">{t('policies.preview')}</Text>}
      />
    </DocumentFrame>
  )
}
