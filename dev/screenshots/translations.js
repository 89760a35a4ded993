const { readdirSync } = require('node:fs')
const path = require('node:path')

const { createInstance } = require('i18next')

/** Returns the app's `t` function for `language`, with which a scene finds controls by name. */
function createTranslator(language) {
  const directory = path.join(__dirname, '../../mobile/src/locales', language)
  const i18n = createInstance()
  i18n.init({ lng: language, resources: {}, interpolation: { escapeValue: false } })
  for (const fileName of readdirSync(directory).filter((name) => name.endsWith('.json'))) {
    i18n.addResourceBundle(language, 'translation', require(path.join(directory, fileName)), true)
  }
  return i18n.t
}

module.exports = { createTranslator }
