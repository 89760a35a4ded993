import { useTranslation } from 'react-i18next'

import { BrandedPage } from '@/components/auth/BrandedPage'
import { Button, Text } from '@/components/common'

/** Replaces the navigator when a screen throws while rendering. */
export function RenderErrorScreen({ retry }) {
  const { t } = useTranslation()
  return (
    <BrandedPage>
      <Text align="center">{t('errors.unknown')}</Text>
      <Button label={t('ui.retry')} onPress={retry} />
    </BrandedPage>
  )
}
