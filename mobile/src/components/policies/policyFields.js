export const MAX_TITLE_LENGTH = 300
export const MIN_ISSUE_DATE = '1900-01-01'
export const MAX_ISSUE_DATE = '2100-12-31'

const POLICY_LEVELS = ['national', 'local']
const MAX_ISSUER_LENGTH = 200
const MAX_BODY_LENGTH = 200_000
const MAX_KEYWORD_LENGTH = 50
const MAX_KEYWORD_COUNT = 20
const KEYWORD_SEPARATOR_PATTERN = /[,;，；、]/

export const EMPTY_POLICY = {
  title: '',
  issuer: '',
  level: 'national',
  issuedOn: '',
  keywords: [],
  body: '',
}

export function buildLevelOptions(t) {
  return POLICY_LEVELS.map((level) => ({ value: level, label: t(`policies.levels.${level}`) }))
}

function parseKeywords(text) {
  const keywords = text.split(KEYWORD_SEPARATOR_PATTERN).map((keyword) => keyword.trim())
  return [...new Set(keywords.filter(Boolean))]
}

export function buildFormValues({ title, issuer, level, issuedOn, keywords, body, version }) {
  return { title, issuer, level, issuedOn, keywords: keywords.join(', '), body, version }
}

export function parseFormValues(values) {
  return { ...values, keywords: parseKeywords(values.keywords) }
}

/** Returns the react-hook-form rules of each field. Text over a limit is refused, not truncated. */
export function buildFieldRules(t) {
  const buildTextRules = (name, maxLength) => ({
    validate: (text) => text.trim() !== '' || t(`policies.required.${name}`),
    maxLength: { value: maxLength, message: t('policies.tooLong', { maxLength }) },
  })

  function validateKeywords(text) {
    const keywords = parseKeywords(text)
    const isValid =
      keywords.length <= MAX_KEYWORD_COUNT &&
      keywords.every((keyword) => keyword.length <= MAX_KEYWORD_LENGTH)
    return (
      isValid ||
      t('policies.keywordLimit', { maxCount: MAX_KEYWORD_COUNT, maxLength: MAX_KEYWORD_LENGTH })
    )
  }

  return {
    title: buildTextRules('title', MAX_TITLE_LENGTH),
    issuer: buildTextRules('issuer', MAX_ISSUER_LENGTH),
    issuedOn: { required: t('policies.required.issuedOn') },
    keywords: { validate: validateKeywords },
    body: buildTextRules('body', MAX_BODY_LENGTH),
  }
}
