import { useLocalSearchParams } from 'expo-router'

import { ScreenFrame } from '@/components/common'

import { SeriesDetailPane } from './SeriesDetailPane'

export function SeriesDetailScreen() {
  const { seriesId } = useLocalSearchParams()
  return (
    <ScreenFrame>
      <SeriesDetailPane seriesId={seriesId} />
    </ScreenFrame>
  )
}
