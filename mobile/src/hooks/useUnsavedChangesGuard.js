import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { useConfirm } from '@/components/common'

/**
 * Asks for confirmation before the screen closes while `isDirty`.
 * Returns `allowLeaving`, to call before navigating away after a save.
 */
export function useUnsavedChangesGuard(isDirty) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const confirmAction = useConfirm()
  const isLeavingAllowed = useRef(false)

  function confirmDiscard() {
    return confirmAction({
      title: t('navigation.unsavedChanges.title'),
      message: t('navigation.unsavedChanges.message'),
      confirmLabel: t('navigation.unsavedChanges.discard'),
      cancelLabel: t('navigation.unsavedChanges.keepEditing'),
    })
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action)
  })

  return function allowLeaving() {
    isLeavingAllowed.current = true
  }
}
