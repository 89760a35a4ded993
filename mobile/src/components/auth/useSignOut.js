import { useTranslation } from 'react-i18next'

import { useConfirm } from '@/components/common'
import { signOut } from '@/services/session'

/** Returns a function that signs out after a confirmation. */
export function useSignOut() {
  const { t } = useTranslation()
  const confirmAction = useConfirm()

  return async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: t('auth.signOutTitle'),
      message: t('auth.signOutMessage'),
      confirmLabel: t('auth.signOut'),
    })
    if (isConfirmed) signOut()
  }
}
