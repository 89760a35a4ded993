import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '@/api/errors'
import { Button, ErrorNotice, Notice, Sheet } from '@/components/common'

import { PolicyDocument } from './PolicyDocument'

function ConflictNotice({ storedPolicy, saving, onSave }) {
  const { t } = useTranslation()
  const [isReviewing, setIsReviewing] = useState(false)
  const closeReview = () => setIsReviewing(false)
  const replaceStoredPolicy = () =>
    onSave({ policyId: storedPolicy.id, version: storedPolicy.version })

  return (
    <>
      <Notice
        tone="amber"
        action={{ label: t('policies.reviewNewerVersion'), onPress: () => setIsReviewing(true) }}
      >
        {getErrorMessage(saving.error, t)}
      </Notice>
      <Sheet
        visible={isReviewing}
        title={t('policies.newerVersion')}
        isScrollable={false}
        onClose={closeReview}
        footer={
          <>
            <Button
              variant="danger"
              label={t('policies.replaceNewerVersion')}
              disabled={saving.isDisabled}
              onPress={replaceStoredPolicy}
            />
            <Button
              variant="secondary"
              label={t('navigation.unsavedChanges.keepEditing')}
              onPress={closeReview}
            />
          </>
        }
      >
        <PolicyDocument policy={storedPolicy} />
      </Sheet>
    </>
  )
}

/** Explains why the `saving` mutation failed, and offers a way to save the typed text anyway. */
export function SaveErrorNotice({ storedPolicy, saving, onSave }) {
  const { t } = useTranslation()
  const { error } = saving
  if (error.code === 'policy_conflict') {
    return <ConflictNotice storedPolicy={storedPolicy} saving={saving} onSave={onSave} />
  }
  if (error.code === 'not_found') {
    const action = {
      label: t('policies.saveAsNew'),
      disabled: saving.isDisabled,
      onPress: () => onSave({ policyId: null }),
    }
    return (
      <Notice tone="amber" action={action}>
        {t('policies.deletedWhileEditing')}
      </Notice>
    )
  }
  return <ErrorNotice error={error} />
}
