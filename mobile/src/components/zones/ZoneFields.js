import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { getZoneOptions } from '@/api/zones'
import { Card, Columns, Field, FormTextField, QueryState, Text } from '@/components/common'

import { CountedSourcesField } from './CountedSourcesField'
import { RegionFields } from './RegionFields'

const NAME_RULES = {
  validate: (name) => name.trim() !== '' || 'zones.nameRequired',
  maxLength: { value: 100, message: 'zones.nameTooLong' },
}

const TAX_RATE_NOTE_RULES = { maxLength: { value: 500, message: 'zones.taxRateNoteTooLong' } }

export function useZoneOptionsQuery() {
  return useQuery({ queryKey: ['zoneOptions'], queryFn: getZoneOptions, staleTime: Infinity })
}

function EditableRegion({ control }) {
  return (
    <QueryState query={useZoneOptionsQuery()} skeleton="text">
      {(options) => <RegionFields control={control} {...options} />}
    </QueryState>
  )
}

function FixedRegion({ zone }) {
  const { t } = useTranslation()
  return (
    <>
      <Field label={t('zones.currency')}>
        <Text>{zone.currency}</Text>
      </Field>
      <Field label={t('zones.timeZone')} hint={t('errors.zone_has_data')}>
        <Text>{zone.timeZone}</Text>
      </Field>
    </>
  )
}

/** The fields of a new zone or, with `zone`, of an existing one. */
export function ZoneFields({ control, zone }) {
  const { t } = useTranslation()
  const details = (
    <Card title={t('zones.details')}>
      <FormTextField control={control} name="name" rules={NAME_RULES} label={t('zones.name')} />
      {zone?.hasData ? <FixedRegion zone={zone} /> : <EditableRegion control={control} />}
      <FormTextField
        control={control}
        name="taxRateNote"
        rules={TAX_RATE_NOTE_RULES}
        label={t('zones.taxRateNote')}
        placeholder={t('zones.taxRateNoteExample')}
        hint={t('zones.taxRateNoteHelp')}
        multiline
      />
    </Card>
  )
  return <Columns left={details} right={<CountedSourcesField control={control} />} />
}
