import { getProfile, getProfileForToken, revokeRefreshToken } from '@/api/auth'
import { refreshTokens } from '@/api/client'
import {
  endSession,
  getTokens,
  selectCurrentZone,
  setTokens,
  startSession,
  updateProfile,
  useSessionStore,
} from '@/stores/sessionStore'

/** Loads the stored session without a request, so that the app also starts offline. */
export async function restoreSession(tokenStorage) {
  // An unreadable secure store, as after a change of the device's keys, requires a new sign-in.
  const tokens = await tokenStorage.readTokens().catch(() => null)
  await useSessionStore.persist.rehydrate()
  if (tokens && useSessionStore.getState().profile) setTokens(tokens)
  else endSession()
}

/** Writes each change of the session's tokens to `tokenStorage`. Returns the unsubscribe function. */
export function persistTokenChanges(tokenStorage) {
  return useSessionStore.subscribe(({ tokens }, previousState) => {
    if (tokens === previousState.tokens) return
    if (tokens) tokenStorage.writeTokens(tokens)
    else tokenStorage.deleteTokens()
  })
}

export async function signIn(tokens) {
  startSession({ tokens, profile: await getProfileForToken(tokens.accessToken) })
}

/** Signs out at once. Offline, the deleted refresh token cannot be revoked and expires instead. */
export function signOut() {
  revokeRefreshToken(getTokens().refreshToken).catch(() => {})
  endSession()
}

export async function reloadProfile({ signal }) {
  const profile = await getProfile({ signal })
  const hadZone = selectCurrentZone(useSessionStore.getState()) !== undefined
  updateProfile(profile)
  // The refresh ends the session if the user has just been removed from their last zone.
  if (hadZone && profile.zones.length === 0) await refreshTokens()
  return profile
}
