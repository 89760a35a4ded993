import { colors } from './colors'

/** SVG text does not inherit the system font, so charts name it. */
export const CHART_FONT_FAMILY = 'System, system-ui, sans-serif'

export const typography = {
  // Has no line height: `adjustsFontSizeToFit` does not scale one, and shrinks the text to the minimum
  // if it exceeds the rounded frame by a fraction of a pixel.
  figure: { fontSize: 26, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.2 },
  header: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  cardTitle: { fontSize: 14, lineHeight: 20, fontWeight: '800' },
  body: { fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18 },
  smallStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, color: colors.muted },
  label: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.3,
    textTransform: 'uppercase',
    color: colors.muted,
  },
}
