import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { createFormatter } from '@/utils/formatter'

import { useCurrentZone } from './useCurrentZone'

/** Returns the number and date formats of the app's language and the zone's currency. */
export function useFormatter() {
  const { language } = useTranslation().i18n
  const currency = useCurrentZone()?.currency
  return useMemo(() => createFormatter({ language, currency }), [language, currency])
}
