export const SAMPLE_ZONE = {
  id: '00000000-0000-4000-8000-00000000a001',
  name: 'Sample Zone',
  currency: 'CNY',
  timeZone: 'Asia/Shanghai',
  taxRateNote: '',
  countedSources: ['customs', 'warehouse', 'mall'],
  hasData: true,
  role: 'steward',
}

export const SECOND_ZONE = {
  ...SAMPLE_ZONE,
  id: '00000000-0000-4000-8000-00000000a002',
  name: 'Second Zone',
  hasData: false,
}

const CURRENCIES = [
  { code: 'CNY', names: { en: 'Chinese Yuan', zh: '人民币' } },
  { code: 'USD', names: { en: 'US Dollar', zh: '美元' } },
]

const TIME_ZONES = [
  { id: 'Asia/Shanghai', names: { en: 'Shanghai, China', zh: '上海，中国' }, utcOffset: '+08:00' },
  { id: 'Asia/Tokyo', names: { en: 'Tokyo, Japan', zh: '东京，日本' }, utcOffset: '+09:00' },
]

export const routes = [
  { route: 'GET /zones/currencies', handle: () => ({ items: CURRENCIES }) },
  { route: 'GET /zones/time-zones', handle: () => ({ items: TIME_ZONES }) },
  {
    route: 'POST /zones',
    handle({ state, body }) {
      state.profile.zones.push({ ...SECOND_ZONE, ...body })
      return state.profile.zones.at(-1)
    },
  },
  {
    route: 'PATCH /zones',
    sample: { query: { zoneId: SAMPLE_ZONE.id } },
    handle: ({ state, query, body }) =>
      Object.assign(
        state.profile.zones.find((zone) => zone.id === query.zoneId),
        body,
      ),
  },
]
