import Constants from 'expo-constants'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { useSignOut } from '@/components/auth/useSignOut'
import { Card, Columns, ListRow, Screen, SectionLabel, Text } from '@/components/common'
import { usePermissions } from '@/hooks/usePermissions'
import { useProfile } from '@/hooks/useProfile'
import { LANGUAGE_NAMES } from '@/locales'

import { AccountCard } from './AccountCard'

function LinkRow({ titleKey, href, ...rowProps }) {
  const { t } = useTranslation()
  return <ListRow title={t(titleKey)} onPress={() => router.navigate(href)} {...rowProps} />
}

function Section({ title, children }) {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card isFlush>{children}</Card>
    </>
  )
}

function PresentationSection() {
  const { t } = useTranslation()
  return (
    <Section title={t('more.present')}>
      <LinkRow icon="file-chart-outline" titleKey="navigation.reports" href="/reports" />
      <LinkRow icon="monitor-dashboard" titleKey="navigation.bigScreen" href="/big-screen" />
    </Section>
  )
}

function ManagementSection() {
  const { t } = useTranslation()
  const { canManageZone } = usePermissions()
  if (!canManageZone) return null
  return (
    <Section title={t('more.manageZone')}>
      <LinkRow icon="database-import-outline" titleKey="navigation.imports" href="/imports" />
      <LinkRow icon="account-multiple-outline" titleKey="navigation.members" href="/members" />
      <LinkRow icon="earth" titleKey="navigation.externalSeries" href="/external-series" />
      <LinkRow icon="connection" titleKey="navigation.connectedSystems" href="/connected-systems" />
      <LinkRow icon="cog-outline" titleKey="navigation.zoneSettings" href="/zone-settings" />
    </Section>
  )
}

function ZonesSection() {
  const { t } = useTranslation()
  const { zones, canCreateZone } = useProfile()
  const canSwitchZone = zones.length > 1
  if (!canSwitchZone && !canCreateZone) return null
  return (
    <Section title={t('zones.yourZones')}>
      {canSwitchZone && (
        <LinkRow
          icon="swap-horizontal"
          titleKey="navigation.zones"
          href="/zones"
          value={t('more.zoneCount', { count: zones.length })}
        />
      )}
      {canCreateZone && (
        <LinkRow icon="plus" titleKey="more.createAnotherZone" href="/create-zone" />
      )}
    </Section>
  )
}

function DeviceSection() {
  const { t, i18n } = useTranslation()
  const confirmSignOut = useSignOut()
  return (
    <Section title={t('more.thisDevice')}>
      <LinkRow
        icon="translate"
        titleKey="navigation.language"
        href="/language"
        value={LANGUAGE_NAMES[i18n.language]}
      />
      <ListRow icon="logout" title={t('auth.signOut')} onPress={confirmSignOut} />
    </Section>
  )
}

export function MoreScreen() {
  const { t } = useTranslation()
  return (
    <Screen isWide>
      <AccountCard
        accessibilityHint={t('navigation.profile')}
        onPress={() => router.navigate('/profile')}
      />
      <Columns
        left={
          <>
            <PresentationSection />
            <ManagementSection />
          </>
        }
        right={
          <>
            <ZonesSection />
            <DeviceSection />
          </>
        }
      />
      <Text variant="caption" align="center">
        {t('auth.appName')} {Constants.expoConfig?.version}
      </Text>
    </Screen>
  )
}
