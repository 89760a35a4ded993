export const colors = {
  primary: '#2563EB',
  primaryDark: '#1E3A8A',
  tint: '#DBEAFE',
  page: '#EFF6FF',
  surface: '#FFFFFF',
  text: '#111827',
  // Has a contrast ratio above 4.5:1 on `page` and `tint` as well as on `surface`.
  muted: '#5B6472',
  border: '#E5E7EB',
  controlBorder: '#D1D5DB',
  divider: '#F3F4F6',
  titleStrip: '#FAFAFA',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#EFF6FF',
  success: '#047857',
  danger: '#B91C1C',
  dangerSurface: '#FEF2F2',
  backdrop: 'rgba(11, 22, 40, 0.5)',
}

export const tones = {
  green: { fill: '#DCFCE7', text: '#166534' },
  red: { fill: '#FEE2E2', text: colors.danger },
  amber: { fill: '#FEF3C7', text: '#B45309' },
  blue: { fill: colors.tint, text: '#1D4ED8' },
  grey: { fill: colors.divider, text: '#374151' },
}

export const seriesColors = {
  import: colors.primary,
  export: '#F59E0B',
  total: colors.primaryDark,
  forecast: '#8B5CF6',
  band: '#DDD6FE',
  comparison: '#9CA3AF',
}

export const ageBandColors = {
  '<18': '#2DD4BF',
  '18-24': '#93C5FD',
  '25-34': colors.primary,
  '35-44': colors.primaryDark,
  '45-54': '#8B5CF6',
  '55+': '#F472B6',
  unknown: colors.controlBorder,
}

/** The palette of the Big screen and of chart tooltips. */
export const darkColors = {
  page: '#0B1628',
  panel: '#101F38',
  raisedPanel: '#13284F',
  text: '#E8EEF8',
  muted: '#8FA3BF',
  border: '#25364F',
  raisedBorder: '#31598F',
  divider: '#1D2D47',
  accent: '#60A5FA',
  highlight: '#38BDF8',
  green: '#34D399',
  red: '#F87171',
  grey: '#8FA3BF',
}
