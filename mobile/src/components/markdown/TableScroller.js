import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions } from 'react-native'

import { Stack, Text } from '@/components/common'
import { useLayoutSize } from '@/hooks/useLayoutSize'
import { spacing } from '@/theme'

const MIN_COLUMN_WIDTH = 80

/** Scrolls a wide table sideways and says so, since a hidden column may not show at the edge. */
export function TableScroller({ columnCount, children }) {
  const { t } = useTranslation()
  const [viewport, handleLayout] = useLayoutSize(useWindowDimensions())
  const width = Math.max(viewport.width, columnCount * MIN_COLUMN_WIDTH)
  return (
    <Stack gap={spacing.xs} onLayout={handleLayout}>
      {width > viewport.width && (
        <Text variant="caption" align="right">
          {t('ui.wideTableHint')}
        </Text>
      )}
      <ScrollView horizontal contentContainerStyle={{ width }}>
        {children}
      </ScrollView>
    </Stack>
  )
}
