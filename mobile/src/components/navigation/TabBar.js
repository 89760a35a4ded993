import { StyleSheet, View } from 'react-native'

import { Icon, Text, Touchable } from '@/components/common'
import { useIsTablet } from '@/hooks/useIsTablet'
import { colors, radii, spacing, tones } from '@/theme'

function Tab({ title, icon, isSelected, onPress }) {
  const isTablet = useIsTablet()
  const color = isSelected ? tones.blue.text : colors.muted
  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isTablet && styles.tabletTab]}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon name={icon} size={24} color={color} />
      </View>
      {isTablet && (
        <Text variant="smallStrong" color={color} numberOfLines={1}>
          {title}
        </Text>
      )}
    </Touchable>
  )
}

export function TabBar({ state, descriptors, navigation, insets }) {
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left + spacing.sm,
          paddingRight: insets.right + spacing.sm,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const { title, icon } = descriptors[route.key].options
        return (
          <Tab
            key={route.key}
            title={title}
            icon={icon}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name, route.params)}
          />
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 52 },
  tabletTab: { maxWidth: 140, paddingVertical: spacing.sm },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 32,
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
  },
  selectedPill: { backgroundColor: colors.tint },
})
