import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useIsOnline } from '@/hooks/useIsOnline'
import { spacing, tones } from '@/theme'

import { Icon } from './Icon'
import { Row } from './Layout'
import { Text } from './Text'

export function OfflineBanner() {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  if (isOnline) return null

  return (
    <Row accessible aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} color={tones.amber.text} />
      <Text variant="smallStrong" color={tones.amber.text}>
        {t('ui.offline')}
      </Text>
      <Text variant="small" color={tones.amber.text}>
        {t('ui.offlineDetail')}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    backgroundColor: tones.amber.fill,
  },
})
