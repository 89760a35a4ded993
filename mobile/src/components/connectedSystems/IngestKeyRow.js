import { useTranslation } from 'react-i18next'

import { revokeIngestKey } from '@/api/ingestKeys'
import { Button, ListRow, Text, useConfirm, useToast } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { useZoneMutation } from '@/hooks/useZoneMutation'
import { colors } from '@/theme'
import { SOURCE_ICONS } from '@/utils/dimensions'

export function IngestKeyRow({ ingestKey }) {
  const { t } = useTranslation()
  const { formatDateTime } = useFormatter()
  const confirmAction = useConfirm()
  const showToast = useToast()
  const { id, name, source, keyPrefix, lastUsedAt } = ingestKey
  const revocation = useZoneMutation(revokeIngestKey, {
    onSuccess: () => showToast(t('connectedSystems.revoked', { name })),
  })

  async function revokeKey() {
    const isConfirmed = await confirmAction({
      title: t('connectedSystems.revokeTitle', { name }),
      message: t('connectedSystems.revokeMessage'),
      confirmLabel: t('connectedSystems.revoke'),
    })
    if (isConfirmed) revocation.mutate({ keyId: id })
  }

  return (
    <ListRow
      icon={SOURCE_ICONS[source]}
      title={name}
      subtitle={
        <>
          <Text variant="caption">{`${t(`terms.source.${source}`)} · ${keyPrefix}…`}</Text>
          <Text variant="caption">
            {lastUsedAt
              ? t('connectedSystems.lastUsed', { time: formatDateTime(lastUsedAt) })
              : t('connectedSystems.neverUsed')}
          </Text>
        </>
      }
      trailing={
        <Button
          variant="text"
          label={t('connectedSystems.revoke')}
          accessibilityLabel={t('connectedSystems.revokeLabel', { name })}
          textColor={colors.danger}
          disabled={revocation.isDisabled}
          onPress={revokeKey}
        />
      }
    />
  )
}
