import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Badge, Dot, Row, Text } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { colors, tones } from '@/theme'

import { describeComparison } from './comparisonText'

export function LiveHeading({ summary, isToday, isStale }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { date, generatedAt, newestRecordAt, hasRecords } = summary

  return (
    <View>
      <Row isSpread isWrapping>
        <Text variant="title" role="heading">
          {isToday
            ? t('live.today', { date: formatter.formatShortDate(date) })
            : formatter.formatDate(date)}
        </Text>
        <Row gap={5}>
          {isStale && !hasRecords && <Badge tone="amber" label={t('terms.stale')} />}
          <Dot color={isStale ? tones.amber.text : colors.success} />
          <Text variant="caption" isTabular>
            {t('live.lastUpdated', { time: formatter.formatTimeWithSeconds(generatedAt) })}
          </Text>
        </Row>
      </Row>
      {hasRecords && (
        <Row isSpread isWrapping>
          <Text variant="caption">{describeComparison(summary, isToday, t)}</Text>
          {newestRecordAt && (
            <Text variant="caption" isTabular>
              {t('live.newestRecord', { time: formatter.formatTime(newestRecordAt) })}
            </Text>
          )}
        </Row>
      )}
    </View>
  )
}
