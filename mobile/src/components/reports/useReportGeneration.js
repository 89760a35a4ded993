import { createReport } from '@/api/reports'
import { useZoneMutation } from '@/hooks/useZoneMutation'

/** Returns a mutation whose `generate(request)` calls `onGenerated(report)` if still mounted. */
export function useReportGeneration(onGenerated) {
  const mutation = useZoneMutation(createReport, { hasInlineError: true })
  return {
    ...mutation,
    generate: (request) => mutation.mutate(request, { onSuccess: onGenerated }),
  }
}
