import { create } from 'zustand'

/** Passes `{file, type}` to the preview screen, since a file cannot be a route parameter. */
export const useImportDraftStore = create(() => ({ draft: null }))

export function setImportDraft(draft) {
  useImportDraftStore.setState({ draft })
}
