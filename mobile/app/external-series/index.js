export { ExternalSeriesScreen as default } from '@/components/externalSeries/ExternalSeriesScreen'
