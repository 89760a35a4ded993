import { useTranslation } from 'react-i18next'

import { Badge } from '@/components/common'

export function InvalidCellBadge({ text }) {
  const { t } = useTranslation()
  return <Badge tone="red" label={text?.trim() || t('imports.emptyCell')} />
}
