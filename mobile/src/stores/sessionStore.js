import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

const SIGNED_OUT_STATE = {
  tokens: null,
  profile: null,
  zoneId: null,
  isPasswordOffered: false,
  /** The error that ended the session, when the user did not sign out. */
  signOutError: null,
}

/** The profile is persisted here for offline starts. Tokens are persisted in the secure store. */
export const useSessionStore = create(
  persist(() => SIGNED_OUT_STATE, {
    name: 'tallyport.session',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ profile, zoneId }) => ({ profile, zoneId }),
    skipHydration: true,
  }),
)

/** Returns the zone that the user chose, or their first zone if they no longer belong to it. */
export function selectCurrentZone({ profile, zoneId }) {
  return profile?.zones.find((zone) => zone.id === zoneId) ?? profile?.zones[0]
}

export function getTokens() {
  return useSessionStore.getState().tokens
}

export function setTokens({ accessToken, refreshToken }) {
  useSessionStore.setState({ tokens: { accessToken, refreshToken } })
}

export function startSession({ tokens, profile }) {
  useSessionStore.setState({
    ...SIGNED_OUT_STATE,
    tokens,
    profile,
    zoneId: profile.zones[0]?.id ?? null,
    isPasswordOffered: !profile.hasPassword,
  })
}

export function endSession(signOutError = null) {
  useSessionStore.setState({ ...SIGNED_OUT_STATE, signOutError })
}

export function dismissPasswordOffer() {
  useSessionStore.setState({ isPasswordOffered: false })
}

/** Merges `changes` into the profile. Changes that arrive after sign-out are ignored. */
export function updateProfile(changes) {
  useSessionStore.setState(({ profile }) => ({ profile: profile && { ...profile, ...changes } }))
}

export function switchZone(zoneId) {
  useSessionStore.setState({ zoneId })
}

/** Adds `zone` to the profile or replaces its previous version, and makes it the current zone. */
export function upsertZone(zone) {
  const otherZones = useSessionStore.getState().profile.zones.filter(({ id }) => id !== zone.id)
  updateProfile({ zones: [zone, ...otherZones] })
  switchZone(zone.id)
}
