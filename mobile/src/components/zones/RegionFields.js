import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { SelectField } from '@/components/common'

function RegionSelect({ control, name, ...fieldProps }) {
  const { field } = useController({ control, name })
  return <SelectField {...fieldProps} value={field.value} onChange={field.onChange} />
}

export function RegionFields({ control, currencies, timeZones }) {
  const { t, i18n } = useTranslation()
  const { language } = i18n
  return (
    <>
      <RegionSelect
        control={control}
        name="currency"
        label={t('zones.currency')}
        options={currencies.map(({ code, names }) => ({
          value: code,
          label: `${code} · ${names[language]}`,
        }))}
      />
      <RegionSelect
        control={control}
        name="timeZone"
        label={t('zones.timeZone')}
        hint={t('zones.regionHelp')}
        options={timeZones.map(({ id, names, utcOffset }) => ({
          value: id,
          label: names[language],
          description: `UTC${utcOffset} · ${id}`,
        }))}
      />
    </>
  )
}
