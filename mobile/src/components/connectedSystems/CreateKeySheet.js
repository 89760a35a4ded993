import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { createIngestKey } from '@/api/ingestKeys'
import {
  Button,
  ErrorNotice,
  Field,
  FormTextField,
  Notice,
  SegmentedControl,
  Sheet,
  useConfirm,
} from '@/components/common'
import { useZoneMutation } from '@/hooks/useZoneMutation'
import { buildTermOptions, SOURCES } from '@/utils/dimensions'

import { CopyableValue } from './CopyableValue'

const MAX_NAME_LENGTH = 60
const NAME_RULES = { validate: (name) => name.trim() !== '' || 'connectedSystems.nameRequired' }

function CreatedKeySheet({ ingestKey, onClose }) {
  const { t } = useTranslation()
  const confirmAction = useConfirm()

  async function confirmClose() {
    const isConfirmed = await confirmAction({
      title: t('connectedSystems.closeTitle'),
      message: t('connectedSystems.shownOnce'),
      confirmLabel: t('ui.close'),
    })
    if (isConfirmed) onClose()
  }

  return (
    <Sheet
      visible
      title={ingestKey.name}
      onClose={confirmClose}
      footer={<Button label={t('connectedSystems.keySaved')} onPress={onClose} />}
    >
      <Notice tone="amber" icon="key-outline">
        {t('connectedSystems.shownOnce')}
      </Notice>
      <CopyableValue
        label={t('connectedSystems.key')}
        copyLabel={t('connectedSystems.copyKey')}
        value={ingestKey.key}
      />
    </Sheet>
  )
}

/** Asks for a name and a source, then shows the new key. The key is never cached. */
export function CreateKeySheet({ onClose }) {
  const { t } = useTranslation()
  const { control, handleSubmit } = useForm({ defaultValues: { name: '', source: SOURCES[0] } })
  const { field: sourceField } = useController({ control, name: 'source' })
  const creation = useZoneMutation(createIngestKey, { hasInlineError: true })

  if (creation.data) return <CreatedKeySheet ingestKey={creation.data} onClose={onClose} />

  return (
    <Sheet
      visible
      title={t('connectedSystems.connect')}
      onClose={onClose}
      footer={
        <Button
          label={t('connectedSystems.createKey')}
          loading={creation.isPending}
          disabled={creation.isDisabled}
          onPress={handleSubmit((values) => creation.mutate(values))}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        rules={NAME_RULES}
        label={t('connectedSystems.name')}
        placeholder={t('connectedSystems.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
      />
      <Field label={t('terms.filter.source')} hint={t('connectedSystems.sourceHint')}>
        <SegmentedControl
          options={buildTermOptions(t, 'source', SOURCES)}
          value={sourceField.value}
          onChange={sourceField.onChange}
        />
      </Field>
      <ErrorNotice error={creation.error} />
    </Sheet>
  )
}
