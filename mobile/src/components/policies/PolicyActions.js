import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { deletePolicy } from '@/api/policies'
import { Button, Row, useConfirm, useToast } from '@/components/common'
import { useZoneMutation } from '@/hooks/useZoneMutation'
import { colors, spacing } from '@/theme'

export function PolicyActions({ policy, onDeleted }) {
  const { t } = useTranslation()
  const confirmAction = useConfirm()
  const showToast = useToast()
  const deletion = useZoneMutation(deletePolicy, {
    onSuccess: () => showToast(t('policies.deleted')),
  })

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('policies.deleteTitle'),
      message: t('policies.deleteMessage', { title: policy.title }),
      confirmLabel: t('ui.delete'),
    })
    if (isConfirmed) deletion.mutate({ policyId: policy.id }, { onSuccess: onDeleted })
  }

  return (
    <Row style={styles.actions}>
      <Button
        variant="text"
        icon="pencil-outline"
        label={t('ui.edit')}
        disabled={deletion.isDisabled}
        onPress={() => router.navigate(`/policies/${policy.id}/edit`)}
      />
      <Button
        variant="text"
        icon="trash-can-outline"
        label={t('ui.delete')}
        textColor={colors.danger}
        loading={deletion.isPending}
        disabled={deletion.isDisabled}
        onPress={confirmDeletion}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -spacing.xs, marginVertical: -spacing.sm },
})
