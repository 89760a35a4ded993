import { QueryClientProvider } from '@tanstack/react-query'
import { ExpoRoot } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState } from 'react'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import { UiProvider } from '@/components/common'
import { ServicesContext } from '@/hooks/useServices'
import { i18n } from '@/locales'
import { routeContext } from '@/routeContext'
import { createQueryClient } from '@/services/queryClient'
import { startApp } from '@/services/startup'

SplashScreen.preventAutoHideAsync()

/** @param {{services: ReturnType<import('@/services/native').createNativeServices>}} props */
export function App({ services }) {
  const [queryClient] = useState(createQueryClient)
  const [isStarted, setIsStarted] = useState(false)

  useEffect(() => {
    const startup = startApp(services, queryClient)
    startup.then(() => setIsStarted(true))
    return () => {
      startup.then((stopApp) => stopApp())
    }
  }, [services, queryClient])

  if (!isStarted) return null
  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <I18nextProvider i18n={i18n}>
              <UiProvider>
                <ExpoRoot context={routeContext} />
              </UiProvider>
            </I18nextProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
