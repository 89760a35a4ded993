/** The tabs of Home, in order. `name` is a file in `app/(tabs)`. */
export const TAB_ROUTES = [
  { name: 'index', titleKey: 'navigation.live', icon: 'pulse' },
  { name: 'history', titleKey: 'navigation.history', icon: 'chart-bar' },
  { name: 'forecast', titleKey: 'navigation.forecast', icon: 'chart-timeline-variant-shimmer' },
  { name: 'analysis', titleKey: 'navigation.analysis', icon: 'chart-donut' },
  { name: 'policies', titleKey: 'navigation.policies', icon: 'book-open-page-variant-outline' },
  { name: 'more', titleKey: 'navigation.more', icon: 'dots-horizontal' },
]

/** The screens above Home that every member of a zone may open. `name` is a file in `app`. */
export const MEMBER_ROUTES = [
  {
    name: 'big-screen',
    titleKey: 'navigation.bigScreen',
    options: {
      headerShown: false,
      animation: 'fade',
      autoHideHomeIndicator: true,
      navigationBarHidden: true,
    },
  },
  { name: 'reports/index', titleKey: 'navigation.reports' },
  { name: 'reports/[reportId]', titleKey: 'navigation.report' },
  { name: 'policies/[policyId]/index', titleKey: 'navigation.policy' },
  { name: 'profile', titleKey: 'navigation.profile' },
  { name: 'language', titleKey: 'navigation.language' },
  { name: 'zones', titleKey: 'navigation.zones' },
]

/** The screens above Home that only a steward may open. */
export const STEWARD_ROUTES = [
  { name: 'policies/new', titleKey: 'navigation.newPolicy' },
  { name: 'policies/[policyId]/edit', titleKey: 'navigation.editPolicy' },
  { name: 'imports/index', titleKey: 'navigation.imports' },
  { name: 'imports/preview', titleKey: 'navigation.imports' },
  { name: 'imports/[batchId]', titleKey: 'navigation.imports' },
  { name: 'external-series/index', titleKey: 'navigation.externalSeries' },
  { name: 'external-series/[seriesId]', titleKey: 'navigation.externalSeries' },
  { name: 'connected-systems', titleKey: 'navigation.connectedSystems' },
  { name: 'members', titleKey: 'navigation.members' },
  { name: 'zone-settings', titleKey: 'navigation.zoneSettings' },
]
