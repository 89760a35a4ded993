import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { DirectionValues } from '@/components/charts/DirectionValues'
import { ChangeCell, Row, TableRow, Text, Touchable } from '@/components/common'
import { colors, spacing, tones } from '@/theme'

import { formatRowMarks } from './tableRows'

export const HistoryRow = memo(function HistoryRow({ row, layout, onDrillDown }) {
  const { t } = useTranslation()
  const { columns, formatPeriod, formatValue } = layout
  const isTotal = row.period === null
  const hasData = row.value !== null || row.hasMonthlyTotal
  const hasDirectionLine = layout.hasDirectionLine && (row.importValue ?? row.exportValue) !== null
  const canDrillDown = Boolean(onDrillDown) && !isTotal && hasData
  const marks = formatRowMarks(row, t)
  const cells = {
    period: isTotal ? t('terms.total') : formatPeriod(row.period),
    import: formatValue(row.importValue),
    export: formatValue(row.exportValue),
    value: formatValue(row.value),
    periodOnPeriod: <ChangeCell percent={row.periodOnPeriodPercent} />,
    yearOnYear: <ChangeCell percent={row.yearOnYearPercent} />,
  }
  if (canDrillDown) {
    cells.period = (
      <Text variant="smallStrong" color={colors.primary}>
        {cells.period}
      </Text>
    )
  }

  return (
    <Touchable
      accessible
      testID={`history-row-${row.period ?? 'total'}`}
      onPress={canDrillDown ? () => onDrillDown(row.period) : undefined}
      style={isTotal && styles.total}
    >
      <TableRow columns={columns} cells={cells} isStrong={isTotal} />
      {(hasDirectionLine || marks !== '') && (
        <Row isSpread isWrapping style={styles.details}>
          {hasDirectionLine && <DirectionValues values={row} formatValue={formatValue} />}
          <Text variant="caption" color={tones.amber.text}>
            {marks}
          </Text>
        </Row>
      )}
    </Touchable>
  )
})

const styles = StyleSheet.create({
  total: { backgroundColor: colors.titleStrip },
  details: { marginTop: -6, paddingHorizontal: spacing.md, paddingBottom: 10 },
})
