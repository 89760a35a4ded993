import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import { Platform } from 'react-native'

/**
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {number} [size] In bytes.
 * @property {object} formDataValue The value to append to a `FormData`.
 * @property {(byteCount: number) => Promise<string>} readLeadingText Decodes as UTF-8.
 */

/** @returns {Promise<PickedFile | null>} Null when the user cancels. */
export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({
    // Android providers report CSV files under several MIME types, so any type is accepted.
    type: '*/*',
    // Android reads the content URI directly; in Expo Go its cached copy is not readable.
    copyToCacheDirectory: Platform.OS === 'ios',
  })
  if (canceled) return null

  const [{ name, size, uri }] = assets
  return {
    name,
    size,
    formDataValue: { uri, name, type: 'text/csv' },
    async readLeadingText(byteCount) {
      const bytes = await new File(uri).bytes()
      return new TextDecoder().decode(bytes.subarray(0, byteCount))
    },
  }
}
