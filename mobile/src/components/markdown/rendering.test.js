import { fireEvent, render, screen, within } from '@testing-library/react-native'
import { Linking } from 'react-native'

import '@/locales'

import { HighlightContext } from './Highlighted'
import { splitAtTerms } from './highlights'
import { Markdown } from './Markdown'
import { getNodeText, parseMarkdownBlocks } from './markdownBlocks'

function renderMarkdown(source) {
  render(<Markdown>{source}</Markdown>)
}

describe('Markdown', () => {
  test.each([
    ['bold that ends in Chinese punctuation', '**第一条：**内容', '第一条：内容'],
    ['HTML', '<b>A</b>', '<b>A</b>'],
    ['a clause label', '(c) "goods"', '(c) "goods"'],
    ['an indented paragraph', '    **Article 1**', 'Article 1'],
    ['a wrapped sentence', 'Retail\nimports', 'Retail imports'],
  ])('renders %s as text', (description, source, expectedText) => {
    renderMarkdown(source)

    expect(screen.getByText(expectedText, { normalizer: (text) => text })).toBeOnTheScreen()
  })

  test('renders selectable text', () => {
    renderMarkdown('Article 1')

    const selectableText = within(screen.root.findByProps({ selectable: true }))
    expect(selectableText.getByText('Article 1')).toBeOnTheScreen()
  })

  test('replaces an image with its alt text', () => {
    renderMarkdown('![Zone map](https://example.com/map.png)')

    expect(screen.getByText('Zone map')).toBeOnTheScreen()
    expect(JSON.stringify(screen.toJSON())).not.toContain('map.png')
  })

  test('opens only web links', () => {
    renderMarkdown(
      '[link](https://example.com)\n\n[link](tel:12360)\n\n[link](tallyport://members)',
    )

    screen.getAllByText(/link/).forEach((element) => fireEvent.press(element))

    expect(Linking.openURL.mock.calls).toEqual([['https://example.com']])
  })

  test('keeps the numbers of a list inside a bullet list', () => {
    renderMarkdown('- Documents\n  1. Invoice\n  2. Waybill')

    expect(screen.getByText('2.')).toBeOnTheScreen()
  })

  test('highlights terms in headings and tables', () => {
    render(
      <HighlightContext value={['tax']}>
        <Markdown>{'## Tax\n\n| Name |\n| - |\n| TAX rate |'}</Markdown>
      </HighlightContext>,
    )

    expect(screen.getAllByTestId('highlight').map(({ props }) => props.children)).toEqual([
      'Tax',
      'TAX',
    ])
  })
})

test.each([
  ['Retail IMPORT list', ['import'], ['Retail ', 'IMPORT', ' list']],
  ['综合保税区', ['保', '保税'], ['综合', '保税', '区']],
  ['代码９６１０。', ['9610'], ['代码', '９６１０', '。']],
  ['axb (a.b)', ['(a.b'], ['axb ', '(a.b', ')']],
])('splitAtTerms splits %s at %j', (text, terms, expectedParts) => {
  expect(splitAtTerms(text, terms)).toEqual(expectedParts)
})

describe('parseMarkdownBlocks', () => {
  const listBlockTexts = (source) =>
    parseMarkdownBlocks(source).map(({ node }) => getNodeText(node))

  test('splits text without blank lines into its lines', () => {
    expect(listBlockTexts('第一条 **甲**\n第二条 乙  \n第三条 丙')).toEqual([
      '第一条 甲',
      '第二条 乙',
      '第三条 丙',
    ])
  })

  test('repeats the header in each part of a long table', () => {
    const texts = listBlockTexts(`| H |\n| - |\n${'| r |\n'.repeat(27)}`)

    expect(texts).toEqual([`H${'r'.repeat(25)}`, 'Hrr'])
  })

  test('keeps the number of each list item', () => {
    const [, secondItem] = parseMarkdownBlocks('3. Invoice\n4. Waybill')

    renderMarkdown([secondItem.node])

    expect(screen.root).toHaveTextContent('4.Waybill')
  })
})
