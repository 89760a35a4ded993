import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { Card, ChoiceRow, Screen, Text, useToast } from '@/components/common'
import { useCurrentZone } from '@/hooks/useCurrentZone'
import { useProfile } from '@/hooks/useProfile'
import { switchZone } from '@/stores/sessionStore'

export function SwitchZoneScreen() {
  const { t } = useTranslation()
  const showToast = useToast()
  const { zones } = useProfile()
  const currentZone = useCurrentZone()

  function openZone(zone) {
    switchZone(zone.id)
    showToast(t('zones.switched', { name: zone.name }))
    router.dismissTo('/')
  }

  return (
    <Screen>
      <Card title={t('zones.yourZones')} isFlush role="radiogroup">
        {zones.map((zone) => (
          <ChoiceRow
            key={zone.id}
            type="radio"
            label={zone.name}
            description={[t(`roles.${zone.role}`), zone.currency, zone.timeZone].join(' · ')}
            isChecked={zone.id === currentZone.id}
            onPress={() => openZone(zone)}
          />
        ))}
      </Card>
      <Text variant="caption">{t('zones.switchHelp')}</Text>
    </Screen>
  )
}
