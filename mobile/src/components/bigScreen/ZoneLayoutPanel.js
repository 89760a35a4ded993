import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Dot, Icon, Row } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { darkColors, radii, spacing } from '@/theme'
import { DIRECTIONS, SOURCE_ICONS } from '@/utils/dimensions'

import { FlowArrow } from './FlowArrow'
import { Panel, PanelFigure, PanelText } from './Panel'
import { useBigScreenSizes } from './useBigScreenSizes'

function SourceActivity({ subtotal: { totals, newestRecordAt }, isStale }) {
  const { t } = useTranslation()
  const { formatCompactNumber, formatTime } = useFormatter()
  const { isCompact, fontSizes } = useBigScreenSizes()
  const orderCount = totals.orderCount.value
  if (orderCount === null) return <PanelText>{t('live.noSourceRecords')}</PanelText>

  const orders = t('bigScreen.orders', {
    count: Number(orderCount),
    orderCount: formatCompactNumber(orderCount),
  })
  return (
    <Row gap={fontSizes.caption * 0.4} style={styles.line}>
      <Dot color={isStale ? darkColors.grey : darkColors.green} size={fontSizes.caption * 0.7} />
      <PanelText>
        {newestRecordAt && !isCompact ? `${orders} · ${formatTime(newestRecordAt)}` : orders}
      </PanelText>
    </Row>
  )
}

function SourceNode({ subtotal, isStale }) {
  const { t } = useTranslation()
  const { formatMetric } = useFormatter()
  const { isCompact, isPortrait, icon, padding, fontSizes } = useBigScreenSizes()
  const { source, isCounted, totals } = subtotal

  return (
    <View
      accessible
      style={[
        styles.node,
        { paddingVertical: isCompact ? spacing.xs : padding },
        !isCounted && styles.uncountedNode,
      ]}
    >
      <View style={[styles.nodeHeader, isCompact && !isPortrait && styles.compactNodeHeader]}>
        <Icon
          name={SOURCE_ICONS[source]}
          size={isCompact ? fontSizes.title : icon}
          color={darkColors.accent}
        />
        <PanelText size="body" isStrong>
          {isCompact ? t(`terms.source.${source}`) : t(`bigScreen.source.${source}`)}
        </PanelText>
      </View>
      <PanelFigure size="title" align="center" isStale={isStale}>
        {formatMetric('goodsValue', totals.goodsValue.value)}
      </PanelFigure>
      {isCounted ? (
        <SourceActivity subtotal={subtotal} isStale={isStale} />
      ) : (
        <PanelText>{t('live.notCounted')}</PanelText>
      )}
    </View>
  )
}

function hasFlow(subtotals, direction) {
  return subtotals.some(({ totals }) => Number(totals.goodsValue[`${direction}Value`]) > 0)
}

export function ZoneLayoutPanel({ sources, dayLabel, isStale }) {
  const { t } = useTranslation()
  const { isCompact, padding, gap } = useBigScreenSizes()

  return (
    <Panel title={t('bigScreen.zoneLayout', { day: dayLabel })} style={styles.panel}>
      <View style={[styles.zone, !isCompact && [styles.zoneBoundary, { padding }]]}>
        {sources.map((subtotal, index) => (
          <Fragment key={subtotal.source}>
            {index > 0 && (
              <View style={[styles.flows, { paddingHorizontal: isCompact ? 2 : gap * 0.75 }]}>
                {DIRECTIONS.map((direction) => (
                  <FlowArrow
                    key={direction}
                    direction={direction}
                    isActive={!isStale && hasFlow([sources[index - 1], subtotal], direction)}
                  />
                ))}
              </View>
            )}
            <SourceNode subtotal={subtotal} isStale={isStale} />
          </Fragment>
        ))}
      </View>
    </Panel>
  )
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexBasis: 'auto' },
  zone: { flexDirection: 'row' },
  zoneBoundary: {
    marginTop: spacing.xs,
    borderColor: darkColors.border,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.card,
  },
  flows: { justifyContent: 'center' },
  node: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    backgroundColor: darkColors.raisedPanel,
    borderColor: darkColors.raisedBorder,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  uncountedNode: { backgroundColor: darkColors.panel, borderStyle: 'dashed' },
  nodeHeader: { alignItems: 'center', maxWidth: '100%' },
  compactNodeHeader: { flexDirection: 'row', gap: 2 },
  line: { maxWidth: '100%' },
})
