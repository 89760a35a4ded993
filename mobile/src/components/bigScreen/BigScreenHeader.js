import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Badge, Dot, Icon, Logo, Row, Touchable } from '@/components/common'
import { useCurrentZone } from '@/hooks/useCurrentZone'
import { useFormatter } from '@/hooks/useFormatter'
import { useIsOnline } from '@/hooks/useIsOnline'
import { darkColors, MIN_TOUCH_SIZE, radii } from '@/theme'

import { PanelText } from './Panel'
import { useBigScreenSizes } from './useBigScreenSizes'

function UpdateStatus({ summary, isStale }) {
  const { t } = useTranslation()
  const { formatTimeWithSeconds, formatWeekdayDate } = useFormatter()
  const { isCompact, gap, fontSizes } = useBigScreenSizes()

  return (
    <Row gap={gap} style={styles.status}>
      {!isCompact && <PanelText size="body">{t('bigScreen.changeBasis')}</PanelText>}
      {isStale ? (
        <Badge tone="amber" label={t('terms.stale')} />
      ) : (
        <Dot color={darkColors.green} size={fontSizes.caption * 0.8} />
      )}
      <PanelText size="body">
        {t('bigScreen.lastUpdated', { time: formatTimeWithSeconds(summary.generatedAt) })}
      </PanelText>
      <PanelText size="body" isStrong>
        {formatWeekdayDate(summary.date)}
      </PanelText>
    </Row>
  )
}

export function BigScreenHeader({ summary, isStale, onExit }) {
  const { t } = useTranslation()
  const zone = useCurrentZone()
  const isOnline = useIsOnline()
  const { isPortrait, gap, icon, fontSizes } = useBigScreenSizes()
  const status = summary && <UpdateStatus summary={summary} isStale={isStale} />

  return (
    <>
      <Row gap={gap + 2}>
        <Logo size={icon} />
        <PanelText size="title" isStrong role="heading" style={styles.zoneName}>
          {zone.name}
        </PanelText>
        {!isOnline && <Badge tone="amber" label={t('ui.offline')} />}
        {!isPortrait && status}
        <Touchable onPress={onExit} style={styles.exitTouchArea}>
          <Row
            gap={gap / 2}
            style={[
              styles.exitButton,
              { paddingHorizontal: fontSizes.body, paddingVertical: fontSizes.body / 2 },
            ]}
          >
            <Icon name="fullscreen-exit" size={fontSizes.body * 1.3} color={darkColors.text} />
            <PanelText size="body" isStrong>
              {t('bigScreen.exit')}
            </PanelText>
          </Row>
        </Touchable>
      </Row>
      {isPortrait && status}
    </>
  )
}

const styles = StyleSheet.create({
  status: { maxWidth: '100%' },
  zoneName: { flex: 1 },
  exitTouchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -4 },
  exitButton: { borderColor: darkColors.raisedBorder, borderWidth: 1, borderRadius: radii.pill },
})
