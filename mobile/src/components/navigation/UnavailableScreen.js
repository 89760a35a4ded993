import { useTranslation } from 'react-i18next'

import { EmptyState, Screen } from '@/components/common'

import { closeScreen } from './closeScreen'

function UnavailableScreen(emptyStateProps) {
  const { t } = useTranslation()
  const action = { label: t('navigation.goBack'), onPress: closeScreen }
  return (
    <Screen>
      <EmptyState {...emptyStateProps} action={action} />
    </Screen>
  )
}

export function NotFoundScreen() {
  const { t } = useTranslation()
  return (
    <UnavailableScreen
      icon="link-variant-off"
      title={t('navigation.notFound.title')}
      message={t('navigation.notFound.message')}
    />
  )
}

export function ForbiddenScreen() {
  const { t } = useTranslation()
  return (
    <UnavailableScreen
      icon="lock-outline"
      tone="amber"
      title={t('errors.forbidden')}
      message={t('navigation.stewardsOnly')}
    />
  )
}
