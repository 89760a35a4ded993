export { SeriesDetailScreen as default } from '@/components/externalSeries/SeriesDetailScreen'
