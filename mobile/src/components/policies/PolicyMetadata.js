import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Badge, BadgeRow, Row, Text } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'

const LEVEL_TONES = { national: 'blue', local: 'green' }

export function PolicyMetadata({ policy }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  return (
    <Row>
      <Badge label={t(`policies.levels.${policy.level}`)} tone={LEVEL_TONES[policy.level]} />
      <Row isWrapping style={styles.details}>
        <Text variant="caption">{policy.issuer}</Text>
        {policy.issuedOn ? <Text variant="caption">{formatDate(policy.issuedOn)}</Text> : null}
      </Row>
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
