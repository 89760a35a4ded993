import { memo, useContext, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'

import { Divider, SegmentedControl, Stack, Text, useScrollProps } from '@/components/common'
import { HighlightContext, Highlighted } from '@/components/markdown/Highlighted'
import { Markdown } from '@/components/markdown/Markdown'
import { parseMarkdownBlocks } from '@/components/markdown/markdownBlocks'
import { useFormatter } from '@/hooks/useFormatter'
import { spacing } from '@/theme'

import { selectExcerpts } from './policyExcerpts'
import { KeywordBadges, PolicyMetadata } from './PolicyMetadata'

const MARKDOWN_STYLES = { body: { lineHeight: 25 } }

const PolicyBlock = memo(function PolicyBlock({ node, isContinuation }) {
  return (
    <View style={!isContinuation && styles.block}>
      <Markdown styles={MARKDOWN_STYLES}>{[node]}</Markdown>
    </View>
  )
})

function PolicyHeading({ policy }) {
  return (
    <Stack gap={spacing.sm}>
      <Text variant="title" role="heading" selectable>
        <Highlighted text={policy.title} />
      </Text>
      <PolicyMetadata policy={policy} />
      <KeywordBadges keywords={policy.keywords} />
    </Stack>
  )
}

function LastUpdate({ policy }) {
  const { t } = useTranslation()
  const { formatDateTime } = useFormatter()
  if (!policy.updatedAt) return null
  return (
    <Text variant="caption" style={styles.lastUpdate}>
      {t('policies.lastUpdate', {
        time: formatDateTime(policy.updatedAt),
        email: policy.updatedBy,
      })}
    </Text>
  )
}

/** A policy's virtualized text. With highlight terms, it can show the matching passages alone. */
export function PolicyDocument({ policy, notice, actions, onRefresh }) {
  const { t } = useTranslation()
  const scrollProps = useScrollProps({ onRefresh })
  const terms = useContext(HighlightContext)
  const [view, setView] = useState('fullText')
  const blocks = useMemo(() => parseMarkdownBlocks(policy.body), [policy.body])
  const excerpts = useMemo(() => selectExcerpts(blocks, terms), [blocks, terms])
  const hasMatches = excerpts.matchCount > 0
  const viewOptions = [
    { value: 'fullText', label: t('policies.fullText') },
    { value: 'excerpts', label: t('policies.excerpts', { matchCount: excerpts.matchCount }) },
  ]

  return (
    <FlatList
      {...scrollProps}
      data={hasMatches && view === 'excerpts' ? excerpts.blocks : blocks}
      renderItem={({ item }) => <PolicyBlock {...item} />}
      ListHeaderComponent={
        <Stack>
          {notice}
          <PolicyHeading policy={policy} />
          {actions}
          {hasMatches ? (
            <SegmentedControl options={viewOptions} value={view} onChange={setView} />
          ) : (
            <Divider />
          )}
        </Stack>
      }
      ListFooterComponent={<LastUpdate policy={policy} />}
    />
  )
}

const styles = StyleSheet.create({
  block: { paddingTop: spacing.md },
  lastUpdate: { marginTop: spacing.xl },
})
