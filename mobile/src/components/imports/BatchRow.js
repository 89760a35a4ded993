import { useTranslation } from 'react-i18next'

import { Badge, BadgeRow, ListRow, Text } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'

import { describeBatchContent, IMPORT_TYPES } from './importTypes'

export function BatchRow({ batch, onPress }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const isDeleted = batch.status === 'deleted'

  return (
    <ListRow
      icon={batch.ingestDate ? 'connection' : IMPORT_TYPES[batch.type].icon}
      tone={isDeleted ? 'grey' : 'blue'}
      title={batch.fileName}
      onPress={isDeleted ? undefined : onPress}
      subtitle={
        <>
          <Text variant="caption">{describeBatchContent(batch, t, formatter)}</Text>
          <BadgeRow>
            {isDeleted && <Badge icon="delete-outline" label={t('imports.deletedBadge')} />}
            <Badge
              tone={isDeleted ? 'grey' : 'green'}
              label={t('imports.validBadge', { count: batch.rowsOk })}
            />
            <Badge
              tone={isDeleted || batch.rowsRejected === 0 ? 'grey' : 'red'}
              label={t('imports.rejectedBadge', { count: batch.rowsRejected })}
            />
          </BadgeRow>
        </>
      }
    />
  )
}
