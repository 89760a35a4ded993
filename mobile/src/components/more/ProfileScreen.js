import { useTranslation } from 'react-i18next'

import { PasswordForm } from '@/components/auth/PasswordForm'
import { Card, Columns, ListRow, Screen } from '@/components/common'
import { useCurrentZone } from '@/hooks/useCurrentZone'
import { useProfile } from '@/hooks/useProfile'

import { AccountCard } from './AccountCard'

function MembershipCard() {
  const { t } = useTranslation()
  const { name, currency, timeZone, role } = useCurrentZone()
  return (
    <Card title={t('more.membership')} isFlush>
      <ListRow icon="warehouse" title={name} subtitle={`${currency} · ${timeZone}`} />
      <ListRow
        icon="shield-account-outline"
        title={t(`roles.${role}`)}
        subtitle={t(`roleDescriptions.${role}`)}
      />
    </Card>
  )
}

export function ProfileScreen() {
  const { t } = useTranslation()
  const profile = useProfile()
  return (
    <Screen isWide>
      <Columns
        left={
          <>
            <AccountCard />
            <MembershipCard />
          </>
        }
        right={
          <Card title={profile.hasPassword ? t('auth.changePassword') : t('auth.setPassword')}>
            <PasswordForm profile={profile} />
          </Card>
        }
      />
    </Screen>
  )
}
