import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Field, IconButton, Row, Text } from '@/components/common'
import { useServices } from '@/hooks/useServices'
import { colors, radii, spacing } from '@/theme'

export function CopyableValue({ label, copyLabel, value }) {
  const { t } = useTranslation()
  const { clipboard } = useServices()
  const [isCopied, setIsCopied] = useState(false)

  async function copyValue() {
    await clipboard.copyText(value)
    setIsCopied(true)
  }

  return (
    <Field label={label} hint={isCopied ? t('connectedSystems.copied') : undefined}>
      <Row gap={0} style={styles.box}>
        <Text selectable variant="smallStrong" style={styles.value}>
          {value}
        </Text>
        <IconButton
          icon={isCopied ? 'check' : 'content-copy'}
          label={copyLabel}
          onPress={copyValue}
        />
      </Row>
    </Field>
  )
}

const styles = StyleSheet.create({
  box: { paddingLeft: spacing.md, borderRadius: radii.control, backgroundColor: colors.divider },
  value: { flex: 1, minWidth: 0, paddingVertical: spacing.sm },
})
