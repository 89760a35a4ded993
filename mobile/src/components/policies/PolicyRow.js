import { memo, useContext } from 'react'
import { StyleSheet } from 'react-native'

import { Text, Touchable } from '@/components/common'
import { HighlightContext, Highlighted } from '@/components/markdown/Highlighted'
import { containsAnyTerm } from '@/components/markdown/highlights'
import { colors, spacing } from '@/theme'

import { KeywordBadges, PolicyMetadata } from './PolicyMetadata'

const PolicySummary = memo(function PolicySummary({ policy }) {
  const terms = useContext(HighlightContext)
  const matchingKeywords = policy.keywords.filter((keyword) => containsAnyTerm(keyword, terms))
  return (
    <>
      <Text variant="bodyStrong" numberOfLines={3}>
        <Highlighted text={policy.title} />
      </Text>
      <PolicyMetadata policy={policy} />
      <Text variant="small" color={colors.muted} numberOfLines={2}>
        <Highlighted text={policy.snippet} />
      </Text>
      <KeywordBadges keywords={matchingKeywords} tone="amber" />
    </>
  )
})

export function PolicyRow({ policy, isSelected, onPress }) {
  return (
    <Touchable
      testID="policy-row"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <PolicySummary policy={policy} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { gap: 6, padding: spacing.md },
  selected: { backgroundColor: colors.page },
})
