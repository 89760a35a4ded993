import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { updateZone } from '@/api/zones'
import { Screen, useToast } from '@/components/common'
import { useCurrentZone } from '@/hooks/useCurrentZone'
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard'
import { useZoneMutation } from '@/hooks/useZoneMutation'
import { upsertZone } from '@/stores/sessionStore'

import { ZoneFields } from './ZoneFields'
import { ZoneFormFooter } from './ZoneFormFooter'

function getFormValues({ name, currency, timeZone, taxRateNote, countedSources }) {
  return { name, currency, timeZone, taxRateNote, countedSources }
}

export function ZoneSettingsScreen() {
  const { t } = useTranslation()
  const showToast = useToast()
  const zone = useCurrentZone()
  const { control, formState, handleSubmit, reset } = useForm({
    defaultValues: getFormValues(zone),
  })
  const { defaultValues, isDirty } = formState
  const mutation = useZoneMutation(updateZone, {
    hasInlineError: true,
    onSuccess: handleSaved,
  })
  useUnsavedChangesGuard(isDirty)

  // Only changed fields are sent, so that another steward's changes to the others are kept.
  function saveChanges(values) {
    const isChanged = ([name, value]) => String(value) !== String(defaultValues[name])
    mutation.mutate(Object.fromEntries(Object.entries(values).filter(isChanged)))
  }

  function handleSaved(savedZone) {
    upsertZone(savedZone)
    reset(getFormValues(savedZone))
    showToast(t('zones.saved'))
  }

  const footer = (
    <ZoneFormFooter
      control={control}
      mutation={mutation}
      label={t('ui.save')}
      disabled={mutation.isDisabled || !isDirty}
      onPress={handleSubmit(saveChanges)}
    />
  )
  return (
    <Screen isWide footer={footer}>
      <ZoneFields control={control} zone={zone} />
    </Screen>
  )
}
