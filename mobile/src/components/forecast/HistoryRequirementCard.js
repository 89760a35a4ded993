import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths'
import { parseISO } from 'date-fns/parseISO'
import { useTranslation } from 'react-i18next'

import { Card, ProgressBar, Text } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'

function groupConsecutiveMonths(months) {
  const ranges = []
  for (const month of months) {
    const range = ranges.at(-1)
    if (range && differenceInCalendarMonths(parseISO(month), parseISO(range.last)) === 1) {
      range.last = month
    } else {
      ranges.push({ first: month, last: month })
    }
  }
  return ranges
}

export function HistoryRequirementCard({ eligibility }) {
  const { t } = useTranslation()
  const { formatPeriodRange } = useFormatter()
  const { missingMonths, monthCount: available, requiredMonthCount: total } = eligibility
  const missingRanges = groupConsecutiveMonths(missingMonths).map(({ first, last }) =>
    formatPeriodRange(first, last),
  )

  return (
    <Card title={t('forecast.requirement.title', { total })}>
      <Text variant="small">{t('forecast.requirement.progress', { available, total })}</Text>
      <ProgressBar fraction={available / total} />
      {missingRanges.length > 0 && (
        <Text variant="caption">
          {t('forecast.requirement.missing', {
            months: missingRanges.join(t('forecast.requirement.separator')),
          })}
        </Text>
      )}
    </Card>
  )
}
