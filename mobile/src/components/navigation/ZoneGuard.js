import { Fragment } from 'react'

import { useCurrentZone } from '@/hooks/useCurrentZone'
import { usePermissions } from '@/hooks/usePermissions'

import { ForbiddenScreen } from './UnavailableScreen'

/** Renders a screen for a permitted member, and discards its state when the zone changes. */
export function ZoneGuard({ isStewardOnly = false, children }) {
  const zone = useCurrentZone()
  const { canManageZone } = usePermissions()
  if (!zone) return null
  if (isStewardOnly && !canManageZone) return <ForbiddenScreen />
  return <Fragment key={zone.id}>{children}</Fragment>
}
