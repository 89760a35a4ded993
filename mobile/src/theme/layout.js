export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 }

export const radii = { control: 10, card: 12, sheet: 20, pill: 999 }

export const MIN_TOUCH_SIZE = 44
export const READABLE_WIDTH = 720
export const DISABLED_OPACITY = 0.5
