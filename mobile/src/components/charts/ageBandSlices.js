import { ageBandColors } from '@/theme'

/** Returns the donut slices of `items`, which are analysis items by age band, youngest first. */
export function buildAgeBandSlices(items, { t, formatter }) {
  return Object.entries(ageBandColors).flatMap(([ageBand, color]) =>
    items
      .filter((item) => item.dimensionValue === ageBand)
      .map((item) => ({
        label: t(`terms.ageBand.${ageBand}`),
        value: item.value,
        valueText: formatter.formatPercent(item.sharePercent),
        color,
      })),
  )
}
