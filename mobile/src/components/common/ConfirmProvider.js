import { createContext, useCallback, useContext, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native'
import { Modal } from 'react-native-paper'

import { colors, radii, spacing } from '@/theme'

import { Button } from './Button'
import { IconDisc } from './Disc'
import { Stack } from './Layout'
import { Text } from './Text'

const MAX_DIALOG_WIDTH = 400

const ConfirmContext = createContext(null)

/**
 * Returns `confirmAction({title, message, confirmLabel, cancelLabel})`, which opens
 * a dialog for a destructive action and resolves to whether the user confirmed.
 */
export function useConfirm() {
  return useContext(ConfirmContext)
}

function ConfirmDialog({ title, message, confirmLabel, cancelLabel, onClose }) {
  const { t } = useTranslation()
  const width = Math.min(useWindowDimensions().width - spacing.xl * 2, MAX_DIALOG_WIDTH)
  return (
    <Modal
      visible
      testID="confirm-dialog"
      onDismiss={() => onClose(false)}
      overlayAccessibilityLabel={t('ui.dismiss')}
      contentContainerStyle={[styles.surface, { width }]}
    >
      <Stack gap={spacing.lg} style={styles.dialog}>
        <IconDisc icon="alert-outline" tone="red" size={44} />
        <Stack gap={spacing.xs}>
          <Text variant="header" role="heading" numberOfLines={4}>
            {title}
          </Text>
          <Text color={colors.muted} numberOfLines={10}>
            {message}
          </Text>
        </Stack>
        <Stack gap={spacing.sm}>
          <Button label={confirmLabel} variant="danger" onPress={() => onClose(true)} />
          <Button
            label={cancelLabel ?? t('ui.cancel')}
            variant="secondary"
            onPress={() => onClose(false)}
          />
        </Stack>
      </Stack>
    </Modal>
  )
}

export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null)

  const confirmAction = useCallback((dialogProps) => {
    Keyboard.dismiss()
    return new Promise((resolve) => setRequest({ dialogProps, resolve }))
  }, [])

  function handleClose(isConfirmed) {
    setRequest(null)
    request.resolve(isConfirmed)
  }

  return (
    <ConfirmContext value={confirmAction}>
      {children}
      {request && <ConfirmDialog {...request.dialogProps} onClose={handleClose} />}
    </ConfirmContext>
  )
}

const styles = StyleSheet.create({
  surface: { alignSelf: 'center', borderRadius: radii.sheet },
  dialog: { padding: spacing.xl, backgroundColor: colors.surface, borderRadius: radii.sheet },
})
