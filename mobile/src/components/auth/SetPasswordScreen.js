import { useTranslation } from 'react-i18next'

import { Button, Stack, Text } from '@/components/common'
import { useProfile } from '@/hooks/useProfile'
import { dismissPasswordOffer } from '@/stores/sessionStore'
import { colors, spacing } from '@/theme'

import { BrandedPage } from './BrandedPage'
import { PasswordForm } from './PasswordForm'

export function SetPasswordScreen() {
  const { t } = useTranslation()
  const profile = useProfile()
  return (
    <BrandedPage>
      <Stack gap={spacing.xs}>
        <Text variant="header" role="heading">
          {t('auth.setPassword')}
        </Text>
        <Text variant="small" color={colors.muted}>
          {t('auth.setPasswordHelp')}
        </Text>
      </Stack>
      <PasswordForm profile={profile} onSaved={dismissPasswordOffer} />
      <Button variant="text" label={t('auth.skipPassword')} onPress={dismissPasswordOffer} />
    </BrandedPage>
  )
}
