import { Children, Fragment } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme'

import { Row, Stack } from './Layout'
import { Text } from './Text'

export function Divider() {
  return <View style={styles.divider} />
}

export function CardHeader({ title, caption, action }) {
  return (
    <Row style={[styles.header, action && styles.headerWithAction]}>
      <Row isSpread isWrapping style={styles.headerText}>
        <Text variant="cardTitle" role="heading">
          {title}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </Row>
      {action}
    </Row>
  )
}

function DividedRows({ children }) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ))
}

/** With `isFlush`, the children span the card's width and are separated by dividers. */
export function Card({ title, caption, action, isFlush = false, style, children, ...viewProps }) {
  return (
    <View {...viewProps} style={[cardStyle, style]}>
      {title ? <CardHeader title={title} caption={caption} action={action} /> : null}
      {isFlush ? (
        <DividedRows>{children}</DividedRows>
      ) : (
        <Stack style={styles.body}>{children}</Stack>
      )}
    </View>
  )
}

export function SectionLabel({ children }) {
  return (
    <Text variant="label" role="heading" style={styles.sectionLabel}>
      {children}
    </Text>
  )
}

export const cardStyle = {
  backgroundColor: colors.surface,
  borderColor: colors.border,
  borderWidth: 1,
  borderRadius: radii.card,
  overflow: 'hidden',
}

const styles = StyleSheet.create({
  body: { padding: spacing.md },
  divider: { height: 1, backgroundColor: colors.divider },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.titleStrip,
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
  },
  headerWithAction: { paddingRight: spacing.xs },
  headerText: { flex: 1, paddingVertical: spacing.sm },
  sectionLabel: { marginTop: spacing.xs, marginBottom: -spacing.xs },
})
