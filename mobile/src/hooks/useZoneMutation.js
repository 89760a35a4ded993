import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '@/api/errors'
import { useToast } from '@/components/common'
import { PROFILE_QUERY_KEY } from '@/services/queryKeys'
import { getTokens } from '@/stores/sessionStore'

import { useIsOnline } from './useIsOnline'
import { useZoneQueryKey } from './useZoneQueryKey'

/** Returns a function that shows an error as a toast, unless the mounted caller shows it inline. */
function useErrorToast(hasInlineError) {
  const { t } = useTranslation()
  const showToast = useToast()
  const isShownInline = useRef(hasInlineError)

  useEffect(() => {
    isShownInline.current = hasInlineError
    return () => {
      isShownInline.current = false
    }
  }, [hasInlineError])

  return function showErrorToast(error) {
    // The Sign in screen shows an error that ended the session.
    if (!isShownInline.current && getTokens()) showToast(getErrorMessage(error, t))
  }
}

/**
 * A write to the current zone. `mutate(variables)` calls `request({zoneId, ...variables})`, and then
 * the zone's queries are refetched: also after an error, since the write may have been applied.
 * With `hasInlineError`, the caller shows `error`, and a toast does so only after the caller unmounts.
 * `isDisabled` is true while the app is offline or the request is pending.
 */
export function useZoneMutation(request, { onSuccess, hasInlineError = false } = {}) {
  const showErrorToast = useErrorToast(hasInlineError)
  const queryClient = useQueryClient()
  const isOnline = useIsOnline()
  const { zoneId, zoneQueryKey } = useZoneQueryKey()
  const mutation = useMutation({
    mutationFn: (variables) => request({ zoneId, ...variables }),
    onSuccess,
    onError: showErrorToast,
    onSettled() {
      queryClient.invalidateQueries({ queryKey: zoneQueryKey })
      queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY })
    },
  })
  return { ...mutation, isDisabled: !isOnline || mutation.isPending }
}
