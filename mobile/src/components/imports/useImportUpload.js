import { useMutation } from '@tanstack/react-query'
import { useCallback, useEffect, useState } from 'react'

import { previewImport } from '@/api/imports'
import { useCurrentZone } from '@/hooks/useCurrentZone'

/** Uploads the draft for validation on mount. `uploadFile(encoding)` repeats the upload. */
export function useImportUpload(draft) {
  const [uploadedFraction, setUploadedFraction] = useState(0)
  const zoneId = useCurrentZone().id
  const { mutate, data, error, variables } = useMutation({
    mutationFn: (upload) => previewImport({ zoneId, ...upload }),
    onSettled: () => setUploadedFraction(0),
  })

  const uploadFile = useCallback(
    (encoding) => {
      const onUploadProgress = ({ progress }) => setUploadedFraction(progress ?? 0)
      mutate({ ...draft, encoding, onUploadProgress })
    },
    [draft, mutate],
  )
  useEffect(() => uploadFile(), [uploadFile])

  const encoding = data?.encoding ?? variables?.encoding
  return {
    preview: data,
    error,
    encoding,
    uploadedFraction,
    uploadFile,
    repeatUpload: () => uploadFile(encoding),
  }
}
