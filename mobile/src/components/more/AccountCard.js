import { useTranslation } from 'react-i18next'

import { Avatar, Badge, Card, ListRow } from '@/components/common'
import { useCurrentZone } from '@/hooks/useCurrentZone'
import { useProfile } from '@/hooks/useProfile'

export function AccountCard(rowProps) {
  const { t } = useTranslation()
  const { email } = useProfile()
  const { role } = useCurrentZone()
  return (
    <Card isFlush>
      <ListRow
        leading={<Avatar name={email} size={44} />}
        title={email}
        subtitle={<Badge tone="blue" label={t(`roles.${role}`)} />}
        {...rowProps}
      />
    </Card>
  )
}
