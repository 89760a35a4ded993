import { useQuery } from '@tanstack/react-query'
import { Stack } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { useCurrentZone } from '@/hooks/useCurrentZone'
import { useProfile } from '@/hooks/useProfile'
import { PROFILE_QUERY_KEY } from '@/services/queryKeys'
import { reloadProfile } from '@/services/session'
import { useSessionStore } from '@/stores/sessionStore'
import { colors } from '@/theme'

import { Header } from './Header'
import { ZoneGuard } from './ZoneGuard'
import { MEMBER_ROUTES, STEWARD_ROUTES } from './zoneRoutes'

const ZONE_ROUTES = [...MEMBER_ROUTES, ...STEWARD_ROUTES]

const SCREEN_OPTIONS = {
  header: ({ options, back, navigation }) => (
    <Header options={options} onBack={back && (() => navigation.goBack())} />
  ),
  contentStyle: { backgroundColor: colors.page },
  // From iOS 26, a swipe anywhere goes back by default, which would interrupt a drag over a chart.
  fullScreenGestureEnabled: false,
}

function renderGuardedScreen({ route, children }) {
  const zoneRoute = ZONE_ROUTES.find(({ name }) => name === route.name)
  if (!zoneRoute) return children
  return <ZoneGuard isStewardOnly={STEWARD_ROUTES.includes(zoneRoute)}>{children}</ZoneGuard>
}

/** When the session changes so that the open screen is unavailable, the first available one opens. */
export function RootNavigator() {
  const { t } = useTranslation()
  const isSignedIn = useProfile() !== null
  const hasZone = useCurrentZone() !== undefined
  const isPasswordOffered = useSessionStore((state) => state.isPasswordOffered)

  // Reloads zones and roles at the start, on return to the foreground and on reconnection.
  useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: reloadProfile,
    enabled: isSignedIn,
    notifyOnChangeProps: [],
  })

  return (
    <Stack screenOptions={SCREEN_OPTIONS} screenLayout={renderGuardedScreen}>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" options={{ headerShown: false }} />
      </Stack.Protected>
      <Stack.Protected guard={isPasswordOffered}>
        <Stack.Screen name="set-password" options={{ headerShown: false }} />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && !isPasswordOffered}>
        <Stack.Protected guard={hasZone}>
          <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
          {ZONE_ROUTES.map(({ name, titleKey, options }) => (
            <Stack.Screen key={name} name={name} options={{ title: t(titleKey), ...options }} />
          ))}
        </Stack.Protected>
        <Stack.Screen
          name="create-zone"
          options={{ title: t('navigation.createZone'), isZoneHidden: true }}
        />
      </Stack.Protected>
      <Stack.Screen name="+not-found" options={{ title: t('auth.appName') }} />
    </Stack>
  )
}
