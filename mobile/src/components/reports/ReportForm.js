import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { listReportPeriods } from '@/api/reports'
import {
  Button,
  Card,
  FilterBar,
  FilterPill,
  QueryState,
  SegmentedControl,
} from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { useZoneQuery } from '@/hooks/useZoneQuery'
import { LANGUAGE_NAMES } from '@/locales'
import { buildTermOptions, PERIOD_TYPES } from '@/utils/dimensions'

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }))

function ReportFormCard({ periods, generation }) {
  const { t, i18n } = useTranslation()
  const { formatPeriod } = useFormatter()
  const [choices, setChoices] = useState({ periodType: 'month', language: i18n.language })
  const { periodType, language } = choices
  const { periodKeys, defaultPeriodKey } = periods[periodType]
  const periodKey = periodKeys.includes(choices.periodKey) ? choices.periodKey : defaultPeriodKey

  function updateChoices(changes) {
    setChoices({ ...choices, ...changes })
    if (generation.isError) generation.reset()
  }

  return (
    <Card title={t('reports.newReport')}>
      <SegmentedControl
        options={buildTermOptions(t, 'periodType', PERIOD_TYPES)}
        value={periodType}
        onChange={(value) => updateChoices({ periodType: value })}
      />
      <FilterBar>
        <FilterPill
          label={t('terms.filter.period')}
          options={periodKeys.map((key) => ({ value: key, label: formatPeriod(key) }))}
          value={periodKey}
          onChange={(value) => updateChoices({ periodKey: value })}
        />
        <FilterPill
          label={t('reports.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(value) => updateChoices({ language: value })}
        />
      </FilterBar>
      <Button
        icon="file-chart-outline"
        label={t('reports.generate')}
        loading={generation.isPending}
        disabled={generation.isDisabled}
        onPress={() => generation.generate({ periodType, periodKey, language })}
      />
    </Card>
  )
}

/** Chooses a period and starts `generation`, the result of `useReportGeneration`. */
export function ReportForm({ generation }) {
  const query = useZoneQuery('reportPeriods', listReportPeriods)
  return (
    <QueryState query={query} skeleton="text">
      {(periods) => <ReportFormCard periods={periods} generation={generation} />}
    </QueryState>
  )
}
