import MarkdownIt from 'markdown-it'
import cjkFriendly from 'markdown-it-cjk-friendly'

const WEB_URL_PATTERN = /^https?:\/\//i
const SENTENCE_CONTINUATION_PATTERN = /^[a-z]/

function listInlineTokens(state) {
  return state.tokens.flatMap(({ children }) => children ?? [])
}

function replaceImagesWithAltText(state) {
  for (const token of listInlineTokens(state)) {
    if (token.type === 'image') Object.assign(token, { type: 'text', children: null })
  }
}

/** Other line breaks are kept, because pasted laws separate their articles with only one. */
function joinWrappedSentences(state) {
  listInlineTokens(state).forEach((token, index, tokens) => {
    const nextText = tokens[index + 1]?.content ?? ''
    if (token.type === 'softbreak' && SENTENCE_CONTINUATION_PATTERN.test(nextText)) {
      Object.assign(token, { type: 'text', content: ' ' })
    }
  })
}

/** Parses users' Markdown. Its output has no raw HTML, no images, and only http and https links. */
export const markdownParser = new MarkdownIt({ html: false, linkify: false, typographer: false })
  .use(cjkFriendly)
  // In pasted legal text, an indented paragraph is not a code block.
  .disable('code')

markdownParser.validateLink = (url) => WEB_URL_PATTERN.test(url)
markdownParser.core.ruler.push('image_alt_text', replaceImagesWithAltText)
markdownParser.core.ruler.push('wrapped_sentences', joinWrappedSentences)
