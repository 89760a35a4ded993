import { useTranslation } from 'react-i18next'

import { Icon, StatTile, TileGrid } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { colors } from '@/theme'

export function RowCountTiles({ batch, onOpenRejectedRows }) {
  const { t } = useTranslation()
  const { formatNumber } = useFormatter()
  const canOpen = batch.rowsRejected > 0
  return (
    <TileGrid>
      <StatTile
        testID="valid-row-count"
        label={t('imports.validRows', { context: batch.type })}
        value={formatNumber(batch.rowsOk)}
        color={batch.rowsOk > 0 ? colors.success : colors.muted}
      />
      <StatTile
        testID="rejected-row-count"
        label={t('imports.rejectedRows', { context: batch.type })}
        value={formatNumber(batch.rowsRejected)}
        color={batch.rowsRejected > 0 ? colors.danger : colors.muted}
        labelAccessory={canOpen && <Icon name="chevron-right" size={16} />}
        onPress={canOpen && onOpenRejectedRows}
      />
    </TileGrid>
  )
}
