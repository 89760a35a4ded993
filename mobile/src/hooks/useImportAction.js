import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { usePermissions } from './usePermissions'

/** Returns an empty state's action that opens Data import, or undefined if the role may not. */
export function useImportAction(importType) {
  const { t } = useTranslation()
  const { canManageZone } = usePermissions()
  if (!canManageZone) return undefined
  return {
    label: t('imports.open'),
    onPress: () => router.navigate(importType ? `/imports?type=${importType}` : '/imports'),
  }
}
