import MarkdownIt from 'markdown-it'
import cjkFriendly from 'markdown-it-cjk-friendly'

const WEB_URL_PATTERN = /^https?:\/\//i

function replaceImagesWithAltText({ tokens }) {
  for (const token of tokens.flatMap(({ children }) => children ?? [])) {
    if (token.type === 'image') Object.assign(token, { type: 'text', children: null })
  }
}

/** Parses users' Markdown. Its output has no raw HTML, no images, and only http and https links. */
export const markdownParser = new MarkdownIt({ html: false, linkify: false, typographer: false })
  .use(cjkFriendly)
  // In pasted legal text, an indented paragraph is not a code block.
  .disable('code')

markdownParser.validateLink = (url) => WEB_URL_PATTERN.test(url)
markdownParser.core.ruler.push('image_alt_text', replaceImagesWithAltText)
