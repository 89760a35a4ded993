import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button, ChoiceRow, DateField, Divider, Notice, Pill, Sheet } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { spacing } from '@/theme'

import { formatBucketRange, listPresets } from './ranges'

const DATE_LIMITS = { minimumDate: '1900-01-01', maximumDate: '2199-12-31' }

function formatRangeChoice({ range, granularity }, t, formatter) {
  if (range.latestCount)
    return t(`history.range.latest.${granularity}`, { total: range.latestCount })
  if (range.periodKey) return formatter.formatPeriod(range.periodKey)
  return formatBucketRange(range, granularity, formatter)
}

function Presets({ filters, onSelect }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { granularity, coverage, range } = filters

  return (
    <View role="radiogroup" style={styles.presets}>
      {listPresets(granularity, coverage).map((preset) => (
        <View key={preset.periodKey ?? preset.latestCount} style={styles.preset}>
          <ChoiceRow
            type="radio"
            label={formatRangeChoice({ range: preset, granularity }, t, formatter)}
            isChecked={
              preset.latestCount === range.latestCount && preset.periodKey === range.periodKey
            }
            onPress={() => onSelect(preset)}
          />
        </View>
      ))}
    </View>
  )
}

function RangeSheet({ filters, onClose }) {
  const { t } = useTranslation()
  const [dates, setDates] = useState(filters.dates)
  const isReversed = dates.startDate > dates.endDate

  function applyRange(range) {
    onClose()
    filters.setRange(range)
  }

  return (
    <Sheet
      visible
      title={t('history.range.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('history.range.apply')}
          disabled={isReversed}
          onPress={() => applyRange(dates)}
        />
      }
    >
      <Presets filters={filters} onSelect={applyRange} />
      <Divider />
      {['startDate', 'endDate'].map((name) => (
        <DateField
          key={name}
          {...DATE_LIMITS}
          label={t(`history.range.${name}`)}
          value={dates[name]}
          onChange={(date) => setDates((current) => ({ ...current, [name]: date }))}
        />
      ))}
      {isReversed && <Notice tone="red">{t('errors.range_reversed')}</Notice>}
    </Sheet>
  )
}

export function RangePill({ filters }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Pill
        label={t('history.range.title')}
        text={formatRangeChoice(filters, t, formatter)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RangeSheet filters={filters} onClose={() => setIsOpen(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.md },
  preset: { width: '50%' },
})
