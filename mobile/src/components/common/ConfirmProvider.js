import { createContext, useCallback, useContext, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet } from 'react-native'
import { Modal } from 'react-native-paper'

import { colors, radii, spacing } from '@/theme'

import { Button } from './Button'
import { IconDisc } from './Disc'
import { Stack } from './Layout'
import { Text } from './Text'

const ConfirmContext = createContext(null)

/**
 * Returns `confirmAction({title, message, confirmLabel, cancelLabel, isDestructive})`, which opens
 * a dialog and resolves to whether the user confirmed.
 */
export function useConfirm() {
  return useContext(ConfirmContext)
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onClose,
}) {
  const { t } = useTranslation()
  return (
    <Modal
      visible
      testID="confirm-dialog"
      onDismiss={() => onClose(false)}
      overlayAccessibilityLabel={t('ui.dismiss')}
      style={styles.modal}
    >
      <Stack gap={spacing.lg} style={styles.dialog}>
        <IconDisc
          icon={isDestructive ? 'alert-outline' : 'help'}
          tone={isDestructive ? 'red' : 'blue'}
          size={44}
        />
        <Stack gap={spacing.xs}>
          <Text variant="header" role="heading" numberOfLines={4}>
            {title}
          </Text>
          <Text color={colors.muted} numberOfLines={10}>
            {message}
          </Text>
        </Stack>
        <Stack gap={spacing.sm}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onClose(true)}
          />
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
  modal: { padding: spacing.xl },
  dialog: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    padding: spacing.xl,
    backgroundColor: colors.surface,
    borderRadius: radii.sheet,
  },
})
