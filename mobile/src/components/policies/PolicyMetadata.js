import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Badge, BadgeRow, Row, Text } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'

const NO_BREAK_SPACE = '\u00a0'
const LEVEL_TONES = { national: 'blue', local: 'green' }

export function PolicyMetadata({ policy }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const issueDate = policy.issuedOn && formatDate(policy.issuedOn).replaceAll(' ', NO_BREAK_SPACE)
  return (
    <Row>
      <Badge label={t(`policies.levels.${policy.level}`)} tone={LEVEL_TONES[policy.level]} />
      <Text variant="caption" style={styles.details}>
        {[policy.issuer, issueDate].filter(Boolean).join(' · ')}
      </Text>
    </Row>
  )
}

export function KeywordBadges({ keywords, tone }) {
  if (keywords.length === 0) return null
  return (
    <BadgeRow>
      {keywords.map((keyword) => (
        <Badge key={keyword} label={keyword} icon="tag-outline" tone={tone} />
      ))}
    </BadgeRow>
  )
}

const styles = StyleSheet.create({
  details: { flex: 1 },
})
