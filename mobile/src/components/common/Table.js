import { Fragment, isValidElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { useLayoutSize } from '@/hooks/useLayoutSize'
import { colors, MIN_TOUCH_SIZE, spacing } from '@/theme'

import { Divider } from './Card'
import { ChangeBadge } from './ChangeBadge'
import { Text } from './Text'
import { Touchable } from './Touchable'

const FLEX_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' }

/** A filled badge needs `minWindowWidth`, times the font scale. Below that, the change is plain. */
export function ChangeCell({ percent, minWindowWidth = 380 }) {
  const { width, fontScale } = useWindowDimensions()
  const isPlain = width < minWindowWidth * fontScale
  return <ChangeBadge percent={percent} isPlain={isPlain} style={styles.plainChange} />
}

function TableCell({ column, columnIndex, children, ...textProps }) {
  const { width, flex = 1, align = columnIndex === 0 ? 'left' : 'right' } = column
  return (
    <View
      style={[
        width ? { width } : { flex },
        styles.cell,
        { justifyContent: FLEX_ALIGNMENTS[align] },
      ]}
    >
      {isValidElement(children) ? (
        children
      ) : (
        <Text align={align} isTabular={align === 'right'} {...textProps}>
          {children}
        </Text>
      )}
    </View>
  )
}

export function TableHeader({ columns }) {
  return (
    <View style={[styles.row, styles.header]}>
      {columns.map((column, index) => (
        <TableCell
          key={column.key}
          column={column}
          columnIndex={index}
          variant="label"
          style={styles.headerText}
        >
          {column.title}
        </TableCell>
      ))}
    </View>
  )
}

export function TableRow({
  columns,
  cells,
  isStrong = false,
  error,
  errorWidth,
  ...touchableProps
}) {
  return (
    <>
      <Touchable {...touchableProps} style={[styles.row, isStrong && styles.strongRow]}>
        {columns.map((column, index) => (
          <TableCell
            key={column.key}
            column={column}
            columnIndex={index}
            variant={isStrong || column.isStrong ? 'smallStrong' : 'small'}
          >
            {cells[column.key]}
          </TableCell>
        ))}
      </Touchable>
      {error ? (
        <View style={styles.errorRow}>
          <Text
            variant="small"
            color={colors.danger}
            style={[styles.error, { maxWidth: errorWidth }]}
          >
            {error}
          </Text>
        </View>
      ) : null}
    </>
  )
}

/** A short table, which scrolls horizontally when it has less than `minWidth`. */
export function Table({ columns, rows, minWidth = 0 }) {
  const { t } = useTranslation()
  const windowSize = useWindowDimensions()
  const [visibleSize, handleLayout] = useLayoutSize(windowSize)
  const scaledMinWidth = minWidth * windowSize.fontScale
  const hasHiddenContent = scaledMinWidth - spacing.md > visibleSize.width
  return (
    <>
      {hasHiddenContent && (
        <Text variant="caption" align="right" style={styles.scrollHint}>
          {t('ui.wideTableHint')}
        </Text>
      )}
      <ScrollView
        horizontal
        bounces={false}
        onLayout={handleLayout}
        contentContainerStyle={[styles.table, { minWidth: scaledMinWidth }]}
      >
        <TableHeader columns={columns} />
        {rows.map(({ key, ...rowProps }, index) => (
          <Fragment key={key}>
            {index > 0 && <Divider />}
            <TableRow columns={columns} errorWidth={visibleSize.width} {...rowProps} />
          </Fragment>
        ))}
      </ScrollView>
    </>
  )
}

const styles = StyleSheet.create({
  table: { flexDirection: 'column', width: '100%' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  header: { minHeight: 34, borderBottomColor: colors.divider, borderBottomWidth: 1 },
  headerText: { textTransform: 'none', letterSpacing: 0 },
  strongRow: { backgroundColor: colors.titleStrip },
  plainChange: { fontSize: 11 },
  scrollHint: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  cell: { flexDirection: 'row' },
  error: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  errorRow: { backgroundColor: colors.dangerSurface },
})
