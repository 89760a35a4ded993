import { StyleSheet } from 'react-native'

import { radii, spacing, tones } from '@/theme'

import { Icon } from './Icon'
import { Row } from './Layout'
import { Text } from './Text'

/** The label wraps in a narrow column, because truncation would remove digits. */
export function Badge({ label, tone = 'grey', icon, accessibilityLabel }) {
  const { fill, text } = tones[tone]
  // The outer row keeps the badge at its content's width inside a column.
  return (
    <Row style={styles.container}>
      <Row gap={spacing.xs} style={[styles.badge, { backgroundColor: fill }]}>
        {icon ? <Icon name={icon} size={13} color={text} /> : null}
        <Text
          variant="caption"
          color={text}

          aria-label={accessibilityLabel}
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
    </Row>
  )
}

export function BadgeRow({ children }) {
  return (
    <Row gap={spacing.xs} style={styles.badgeRow}>
      {children}
    </Row>
  )
}

const styles = StyleSheet.create({
  badgeRow: { flexWrap: 'wrap' },
  container: { maxWidth: '100%' },
  badge: { flexShrink: 1, borderRadius: radii.card, paddingHorizontal: 7, paddingVertical: 2 },
  label: { fontSize: 11, fontWeight: '700' },
})
