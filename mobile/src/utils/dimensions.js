export const METRICS = ['goodsValue', 'orderCount', 'freightKg', 'taxPaid']
export const DIRECTIONS = ['import', 'export']
export const SOURCES = ['customs', 'warehouse', 'mall']
export const SOURCE_ICONS = {
  customs: 'shield-check-outline',
  warehouse: 'warehouse',
  mall: 'storefront-outline',
}
export const SCOPES = ['macro', 'zone', 'newRetail']
export const PERIOD_TYPES = ['month', 'quarter', 'year']

/** Returns `{value, label}` options whose labels are the translations under `terms.<termGroup>`. */
export function buildTermOptions(t, termGroup, values) {
  return values.map((value) => ({ value, label: t(`terms.${termGroup}.${value}`) }))
}

export function buildDirectionOptions(t) {
  return [
    { value: 'both', label: t('terms.bothDirections') },
    ...buildTermOptions(t, 'direction', DIRECTIONS),
  ]
}
