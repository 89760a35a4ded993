import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { colors, spacing } from '@/theme'

import { Card } from './Card'
import { Dot } from './Disc'
import { Row, Stack } from './Layout'
import { TileGrid } from './StatTile'

const BAR_HEIGHTS = [70, 52, 84, 76, 96, 124, 88, 104, 140, 112]
const LINE_WIDTHS = ['92%', '76%', '84%', '58%']

function Block({ width, height = 12, style }) {
  return <View style={[styles.block, { width, height }, style]} />
}

function FigureSkeleton() {
  return (
    <>
      <Block width={72} />
      <Block width={112} height={26} />
    </>
  )
}

function ChartSkeleton() {
  return (
    <Card>
      <FigureSkeleton />
      <Row style={styles.bars}>
        {BAR_HEIGHTS.map((height) => (
          <Block key={height} height={height} style={styles.fill} />
        ))}
      </Row>
    </Card>
  )
}

function TilesSkeleton() {
  return (
    <>
      <TileGrid>
        {LINE_WIDTHS.map((width) => (
          <Card key={width}>
            <FigureSkeleton />
            <Block width={width} />
          </Card>
        ))}
      </TileGrid>
      <ChartSkeleton />
    </>
  )
}

function ListSkeleton() {
  return (
    <Card isFlush>
      {LINE_WIDTHS.map((width) => (
        <Row key={width} gap={spacing.md} style={styles.listRow}>
          <Dot color={colors.border} size={36} />
          <Stack gap={spacing.sm} style={styles.fill}>
            <Block width={width} />
            <Block width="40%" height={10} />
          </Stack>
        </Row>
      ))}
    </Card>
  )
}

function TextSkeleton() {
  return (
    <Card>
      <FigureSkeleton />
      {LINE_WIDTHS.map((width) => (
        <Block key={width} width={width} />
      ))}
    </Card>
  )
}

const SKELETONS = {
  chart: ChartSkeleton,
  tiles: TilesSkeleton,
  list: ListSkeleton,
  text: TextSkeleton,
}

export function Skeleton({ variant }) {
  const { t } = useTranslation()
  const Content = SKELETONS[variant]
  return (
    <Stack accessible aria-busy aria-label={t('ui.loading')}>
      <Content />
    </Stack>
  )
}

const styles = StyleSheet.create({
  block: { borderRadius: 6, backgroundColor: colors.border },
  bars: { alignItems: 'flex-end', marginTop: spacing.lg },
  fill: { flex: 1 },
  listRow: { padding: spacing.md },
})
