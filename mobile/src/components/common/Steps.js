import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { colors, spacing } from '@/theme'

import { Dot, IconDisc } from './Disc'
import { Row } from './Layout'
import { Text } from './Text'

const MARKER_SIZE = 28
const MARKER_PROPS = {
  pending: { icon: 'circle-small', tone: 'grey' },
  done: { icon: 'check', tone: 'green' },
  failed: { icon: 'close', tone: 'red' },
}

function StepMarker({ status }) {
  if (status !== 'active') return <IconDisc {...MARKER_PROPS[status]} size={MARKER_SIZE} />
  return (
    <Dot color={colors.tint} size={MARKER_SIZE}>
      <ActivityIndicator color={colors.primary} />
    </Dot>
  )
}

/** Three `steps`, each `{label, caption, status}`. A status is pending, active, done or failed. */
export function Steps({ steps, testID }) {
  return (
    <Row testID={testID} aria-live="polite" gap={0} style={styles.steps}>
      <View style={styles.connector} />
      {steps.map(({ label, caption, status }) => (
        <View key={label} accessible style={styles.step}>
          <StepMarker status={status} />
          <Text variant="smallStrong" style={styles.stepLabel}>
            {label}
          </Text>
          {caption ? (
            <Text variant="caption" isTabular>
              {caption}
            </Text>
          ) : null}
        </View>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  steps: { alignItems: 'flex-start' },
  step: { flex: 1, alignItems: 'center' },
  stepLabel: { marginTop: spacing.xs },
  // Runs between the centres of the first and the last of three equal columns.
  connector: {
    position: 'absolute',
    top: MARKER_SIZE / 2 - 1,
    left: '17%',
    right: '17%',
    height: 2,
    backgroundColor: colors.border,
  },
})
