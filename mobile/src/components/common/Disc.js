import { StyleSheet, View } from 'react-native'

import { colors, radii, tones } from '@/theme'

import { Icon } from './Icon'
import { Text } from './Text'

export function Dot({ color, size = 8, children }) {
  return (
    <View aria-hidden style={[styles.dot, { width: size, height: size, backgroundColor: color }]}>
      {children}
    </View>
  )
}

export function IconDisc({ icon, tone = 'blue', size = 36 }) {
  return (
    <Dot color={tones[tone].fill} size={size}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={tones[tone].text} />
    </Dot>
  )
}

export function Avatar({ name, size = 44 }) {
  const [initial] = name.toUpperCase()
  return (
    <Dot color={colors.primary} size={size}>
      <Text variant="header" color={colors.onPrimary}>
        {initial}
      </Text>
    </Dot>
  )
}

const styles = StyleSheet.create({
  dot: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
})
