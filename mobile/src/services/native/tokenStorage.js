import * as SecureStore from 'expo-secure-store'

const STORAGE_KEY = 'tallyport.tokens'

// A refresh can complete just after the screen locks, and tokens must not migrate in a backup.
const STORAGE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export async function readTokens() {
  return JSON.parse(await SecureStore.getItemAsync(STORAGE_KEY, STORAGE_OPTIONS))
}

export function writeTokens(tokens) {
  return SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), STORAGE_OPTIONS)
}

export function deleteTokens() {
  return SecureStore.deleteItemAsync(STORAGE_KEY, STORAGE_OPTIONS)
}
