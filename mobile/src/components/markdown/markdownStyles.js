import { colors, radii, spacing, typography } from '@/theme'

const heading = { marginTop: spacing.sm, color: colors.primaryDark }
const minorHeading = { ...heading, ...typography.body, fontWeight: '700' }
const listMarker = { minWidth: spacing.lg, marginLeft: 0, marginRight: spacing.xs }
const code = { backgroundColor: colors.divider, borderWidth: 0 }
const cell = { ...typography.small, padding: spacing.sm }

/** Overrides the default styles of react-native-markdown-display, by node type. */
export const markdownStyles = {
  body: { ...typography.body, color: colors.text, gap: spacing.md },
  paragraph: { marginTop: 0, marginBottom: 0 },
  heading1: { ...heading, ...typography.title },
  heading2: { ...heading, ...typography.header },
  heading3: minorHeading,
  heading4: minorHeading,
  heading5: minorHeading,
  heading6: minorHeading,
  link: { color: colors.primary },
  hr: { backgroundColor: colors.border },
  blockquote: {
    gap: spacing.sm,
    marginLeft: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.page,
    borderColor: colors.primary,
    borderLeftWidth: 3,
  },
  list_item: { marginVertical: 2 },
  bullet_list_icon: { ...listMarker, fontWeight: '800' },
  ordered_list_icon: listMarker,
  code_inline: { ...code, padding: 0 },
  fence: { ...code, ...typography.small, borderRadius: radii.control },
  table: { flex: 1, borderColor: colors.border, borderBottomWidth: 0 },
  thead: { backgroundColor: colors.titleStrip },
  tr: { borderColor: colors.border },
  th: { ...cell, fontWeight: '700' },
  td: cell,
}
