import { containsAnyTerm } from '@/components/markdown/highlights'
import { getNodeText, isHeading } from '@/components/markdown/markdownBlocks'

/** Returns the blocks that contain one of `terms`, each section's heading before its first one. */
export function selectExcerpts(blocks, terms) {
  const excerptBlocks = new Set()
  let matchCount = 0
  let headingBlock = null
  for (const block of blocks) {
    if (isHeading(block.node)) headingBlock = block
    if (!containsAnyTerm(getNodeText(block.node), terms)) continue
    matchCount += 1
    if (headingBlock) excerptBlocks.add(headingBlock)
    excerptBlocks.add(block)
  }
  return {
    matchCount,
    blocks: [...excerptBlocks].map(({ node }) => ({ node, isContinuation: false })),
  }
}
