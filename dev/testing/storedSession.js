/** Returns the AsyncStorage entries of an app in `language` on which `profile`, if any, is signed in. */
function buildStorageEntries({ profile = null, language }) {
  return [
    ['tallyport.language', language],
    ['tallyport.session', JSON.stringify({ state: { profile, zoneId: null }, version: 0 })],
  ]
}

module.exports = { buildStorageEntries }
