import { useTranslation } from 'react-i18next'

import { Dot, Row } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { DIRECTIONS } from '@/utils/dimensions'

import { DIRECTION_COLORS, PanelText } from './Panel'
import { useBigScreenSizes } from './useBigScreenSizes'

/** Names the import and export colours, with the figures of `values` if given. */
export function DirectionLegend({ values }) {
  const { t } = useTranslation()
  const { formatCompactNumber } = useFormatter()
  const { hasNarrowTiles, gap, fontSizes } = useBigScreenSizes()

  return (
    <Row isWrapping gap={gap}>
      {DIRECTIONS.map((direction) => (
        <Row key={direction} gap={gap / 2}>
          <Dot color={DIRECTION_COLORS[direction]} size={fontSizes.caption * 0.7} />
          <PanelText>
            {!(values && hasNarrowTiles) && t(`terms.direction.${direction}`)}
            {values && ` ${formatCompactNumber(values[`${direction}Value`])}`}
          </PanelText>
        </Row>
      ))}
    </Row>
  )
}
