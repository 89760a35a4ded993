import { router } from 'expo-router'
import { useEffect, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'

import { createPolicy, updatePolicy } from '@/api/policies'
import { Button, Columns, Row, ScreenFrame, ScrollPane, useToast } from '@/components/common'
import { useIsTablet } from '@/hooks/useIsTablet'
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard'
import { useZoneMutation } from '@/hooks/useZoneMutation'

import { buildFormValues, parseFormValues } from './policyFields'
import { PolicyFormFields } from './PolicyFormFields'
import { PolicyPreview } from './PolicyPreview'
import { SaveErrorNotice } from './SaveErrorNotice'

function savePolicy({ policyId, version, ...content }) {
  return policyId ? updatePolicy({ policyId, version, ...content }) : createPolicy(content)
}

function usePolicyForm(storedPolicy) {
  const { t } = useTranslation()
  const showToast = useToast()
  const { control, formState, handleSubmit, reset } = useForm({
    defaultValues: buildFormValues(storedPolicy),
  })
  const { isDirty } = formState
  const allowLeaving = useUnsavedChangesGuard(isDirty)
  const saving = useZoneMutation(savePolicy, {
    hasInlineError: true,
    onSuccess: () => showToast(t('policies.saved')),
  })

  // The form follows the stored policy until it is edited, and then keeps the version it started from.
  useEffect(() => {
    if (!isDirty) reset(buildFormValues(storedPolicy), { keepErrors: true, keepIsSubmitted: true })
  }, [storedPolicy, isDirty, reset])

  function closeForm(savedPolicy) {
    allowLeaving()
    if (savedPolicy.id === storedPolicy.id) router.back()
    else router.dismissTo('/policies')
  }

  /** `target` has the `policyId` to update, if any, and may override the form's `version`. */
  function submitForm(target) {
    handleSubmit((values) => {
      Keyboard.dismiss()
      saving.mutate({ ...parseFormValues(values), ...target }, { onSuccess: closeForm })
    })()
  }

  return { control, saving, submitForm }
}

export function PolicyForm({ storedPolicy }) {
  const { t } = useTranslation()
  const isTablet = useIsTablet()
  const [isPreviewOpen, setIsPreviewOpen] = useState(false)
  const { control, saving, submitForm } = usePolicyForm(storedPolicy)

  function togglePreview() {
    Keyboard.dismiss()
    setIsPreviewOpen(!isPreviewOpen)
  }

  function handleSave() {
    setIsPreviewOpen(false)
    submitForm({ policyId: storedPolicy.id })
  }

  const fields = (
    <ScrollPane>
      <PolicyFormFields control={control} />
    </ScrollPane>
  )
  const preview = <PolicyPreview control={control} />
  const footer = (
    <>
      {saving.error && (
        <SaveErrorNotice storedPolicy={storedPolicy} saving={saving} onSave={submitForm} />
      )}
      <Row>
        {!isTablet && (
          <Button
            variant="secondary"
            icon={isPreviewOpen ? 'pencil-outline' : 'eye-outline'}
            label={isPreviewOpen ? t('ui.edit') : t('policies.preview')}
            onPress={togglePreview}
            style={styles.fill}
          />
        )}
        <Button
          label={t('ui.save')}
          loading={saving.isPending}
          disabled={saving.isDisabled}
          onPress={handleSave}
          style={styles.fill}
        />
      </Row>
    </>
  )

  return (
    <ScreenFrame footer={footer}>
      {isTablet ? (
        <Columns isFullHeight left={fields} right={preview} />
      ) : (
        <>
          {/* Hidden instead of unmounted, so the fields keep their validation and scroll position. */}
          <View style={isPreviewOpen ? styles.hidden : styles.fill}>{fields}</View>
          {isPreviewOpen && preview}
        </>
      )}
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
})
