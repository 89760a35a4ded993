import { useMutation, useQueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { createZone } from '@/api/zones'
import { useSignOut } from '@/components/auth/useSignOut'
import { EmptyState, IconButton, Notice, Screen } from '@/components/common'
import { ScreenOptions } from '@/components/navigation/ScreenOptions'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useProfile } from '@/hooks/useProfile'
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard'
import { PROFILE_QUERY_KEY } from '@/services/queryKeys'
import { signOut } from '@/services/session'
import { upsertZone } from '@/stores/sessionStore'
import { colors } from '@/theme'
import { SOURCES } from '@/utils/dimensions'

import { useZoneOptionsQuery, ZoneFields } from './ZoneFields'
import { ZoneFormFooter } from './ZoneFormFooter'

const DEFAULT_VALUES = {
  name: '',
  currency: 'CNY',
  timeZone: 'Asia/Shanghai',
  taxRateNote: '',
  countedSources: SOURCES,
}

function CreateZoneForm() {
  const { t } = useTranslation()
  const queryClient = useQueryClient()
  const isOnline = useIsOnline()
  const areOptionsLoaded = useZoneOptionsQuery().isSuccess
  const { control, formState, handleSubmit } = useForm({ defaultValues: DEFAULT_VALUES })
  const allowLeaving = useUnsavedChangesGuard(formState.isDirty)
  const mutation = useMutation({ mutationFn: createZone, onSuccess: openZone })

  function openZone(zone) {
    // A profile request that began before the zone existed would remove it again.
    queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY })
    upsertZone(zone)
    allowLeaving()
    router.dismissTo('/')
    router.push('/imports')
  }

  // The button follows the fields, so that the steward cannot overlook the counted sources.
  return (
    <Screen isWide>
      <Notice>{t('zones.createHelp')}</Notice>
      <ZoneFields control={control} />
      <ZoneFormFooter
        control={control}
        mutation={mutation}
        label={t('navigation.createZone')}
        disabled={!isOnline || !areOptionsLoaded}
        onPress={handleSubmit((values) => mutation.mutate(values))}
      />
    </Screen>
  )
}

function SignOutButton() {
  const { t } = useTranslation()
  const confirmSignOut = useSignOut()
  return (
    <IconButton
      icon="logout"
      label={t('auth.signOut')}
      color={colors.onPrimary}
      onPress={confirmSignOut}
    />
  )
}

export function CreateZoneScreen() {
  const { t } = useTranslation()
  const { canCreateZone, email, zones } = useProfile()

  if (!canCreateZone) {
    return (
      <Screen>
        <EmptyState
          icon="email-outline"
          title={t('zones.invitationNeeded')}
          message={t('zones.invitationHelp', { email })}
          action={{ label: t('auth.signOut'), onPress: signOut }}
        />
      </Screen>
    )
  }
  return (
    <>
      {zones.length === 0 && <ScreenOptions headerRight={() => <SignOutButton />} />}
      <CreateZoneForm />
    </>
  )
}
