import { StyleSheet } from 'react-native'
import { Switch } from 'react-native-paper'

import { MIN_TOUCH_SIZE } from '@/theme'

import { Row } from './Layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** The whole row is the touch target, because the native switch is under 44 points high. */
export function SwitchRow({ label, value, onChange }) {
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <Row isSpread style={styles.row}>
        <Text variant="small">{label}</Text>
        <Switch aria-hidden value={value} />
      </Row>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, pointerEvents: 'none' },
})
