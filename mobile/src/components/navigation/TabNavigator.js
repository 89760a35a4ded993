import { router } from 'expo-router'
import { Tabs } from 'expo-router/js-tabs'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/common'
import { colors } from '@/theme'

import { Header } from './Header'
import { TabBar } from './TabBar'
import { ZoneGuard } from './ZoneGuard'
import { TAB_ROUTES } from './zoneRoutes'

function HeaderActions() {
  const { t } = useTranslation()
  return (
    <>
      <IconButton
        icon="file-chart-outline"
        label={t('navigation.reports')}
        color={colors.onPrimary}
        onPress={() => router.navigate('/reports')}
      />
      <IconButton
        icon="monitor-dashboard"
        label={t('navigation.bigScreen')}
        color={colors.onPrimary}
        onPress={() => router.navigate('/big-screen')}
      />
    </>
  )
}

const SCREEN_OPTIONS = {
  header: ({ options }) => <Header options={options} />,
  renderActions: () => <HeaderActions />,
  sceneStyle: { backgroundColor: colors.page },
}

export function TabNavigator() {
  const { t } = useTranslation()
  return (
    <Tabs
      screenOptions={SCREEN_OPTIONS}
      screenLayout={({ children }) => <ZoneGuard>{children}</ZoneGuard>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_ROUTES.map(({ name, titleKey, icon }) => (
        <Tabs.Screen key={name} name={name} options={{ title: t(titleKey), icon }} />
      ))}
    </Tabs>
  )
}
