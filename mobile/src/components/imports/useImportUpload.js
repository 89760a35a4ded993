import { useCallback, useEffect, useState } from 'react'

import { previewImport } from '@/api/imports'
import { useZoneMutation } from '@/hooks/useZoneMutation'

/** Uploads the draft for validation on mount. `uploadFile(encoding)` repeats the upload. */
export function useImportUpload(draft) {
  const [uploadedFraction, setUploadedFraction] = useState(0)
  const resetProgress = () => setUploadedFraction(0)
  const { mutate, data, error, variables } = useZoneMutation(previewImport, {
    onSuccess: resetProgress,
    onError: resetProgress,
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
