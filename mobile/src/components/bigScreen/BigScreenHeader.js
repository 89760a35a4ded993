import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Badge, Dot, Icon, Logo, Row, Touchable } from '@/components/common'
import { describeComparison } from '@/components/live/comparisonText'
import { useCurrentZone } from '@/hooks/useCurrentZone'
import { useFormatter } from '@/hooks/useFormatter'
import { useIsOnline } from '@/hooks/useIsOnline'
import { darkColors, MIN_TOUCH_SIZE, radii } from '@/theme'

import { PanelText } from './Panel'
import { useBigScreenSizes } from './useBigScreenSizes'

function UpdateStatus({ summary, isStale, isDayOver }) {
  const { t } = useTranslation()
  const { formatTimeWithSeconds, formatWeekdayDate } = useFormatter()
  const { isPortrait, gap, fontSizes } = useBigScreenSizes()

  return (
    <Row isSpread gap={gap * 1.5}>
      <View style={!isPortrait && styles.rightAligned}>
        <Row gap={gap / 2}>
          {!isStale && <Dot color={darkColors.green} size={fontSizes.caption * 0.7} />}
          <PanelText>
            {t('live.lastUpdated', { time: formatTimeWithSeconds(summary.generatedAt) })}
          </PanelText>
        </Row>
        <PanelText>{describeComparison(summary, !isDayOver, t)}</PanelText>
      </View>
      {isStale && <Badge tone="amber" label={t('terms.stale')} />}
      <PanelText size="body" isStrong>
        {formatWeekdayDate(summary.date)}
      </PanelText>
    </Row>
  )
}

export function BigScreenHeader({ summary, onExit, ...statusProps }) {
  const { t } = useTranslation()
  const zone = useCurrentZone()
  const isOnline = useIsOnline()
  const { isPortrait, gap, icon, fontSizes } = useBigScreenSizes()
  const status = summary && <UpdateStatus summary={summary} {...statusProps} />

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
  rightAligned: { alignItems: 'flex-end' },
  zoneName: { flex: 1 },
  exitTouchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -4 },
  exitButton: { borderColor: darkColors.raisedBorder, borderWidth: 1, borderRadius: radii.pill },
})
