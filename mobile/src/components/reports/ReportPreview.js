import { memo, useMemo } from 'react'
import { I18nextProvider, useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Chart, DonutChart, RankedBars } from '@/components/charts'
import { Card, Notice, SectionLabel, Stack, Text } from '@/components/common'
import { Markdown } from '@/components/markdown/Markdown'
import { useFormatter } from '@/hooks/useFormatter'
import { colors, spacing, typography } from '@/theme'
import { estimateTextWidth } from '@/utils/textWidth'

import { buildReportChart } from './reportCharts'
import { parseReportDocument } from './reportDocument'
import { ReportTable } from './ReportTable'

const MAX_TITLE_WIDTH = 300
const CHART_COMPONENTS = { series: Chart, rankedBars: RankedBars, donut: DonutChart }
const MARKDOWN_STYLES = {
  prose: { body: { fontSize: 14, lineHeight: 21 } },
  list: { body: { ...typography.small, color: colors.muted } },
}

function ReportChart({ name, caption, summary }) {
  const { t } = useTranslation()
  const { type, props } = buildReportChart(name, summary, { t, formatter: useFormatter() })
  const ChartComponent = CHART_COMPONENTS[type]
  return (
    <Stack gap={spacing.sm}>
      <Text variant="label">{caption}</Text>
      <ChartComponent label={caption} {...props} />
    </Stack>
  )
}

function ReportBlock({ block, summary }) {
  if (block.type === 'chart') return <ReportChart {...block} summary={summary} />
  if (block.type === 'warning') return <Notice tone="amber">{block.text}</Notice>
  return <Markdown styles={MARKDOWN_STYLES[block.type]}>{block.markdown}</Markdown>
}

function OpeningCard({ label, section }) {
  const isLongTitle = estimateTextWidth(section.title, typography.title.fontSize) > MAX_TITLE_WIDTH
  return (
    <Card>
      <Stack gap={spacing.xs}>
        <Text variant="label">{label}</Text>
        <Text variant={isLongTitle ? 'header' : 'title'} role="heading">
          {section.title}
        </Text>
      </Stack>
      {section.blocks.map((block, index) => (
        <ReportBlock key={index} block={block} />
      ))}
    </Card>
  )
}

function SectionCard({ section, summary }) {
  if (section.blocks.length === 0) return <SectionLabel>{section.title}</SectionLabel>
  const tables = section.blocks.filter(({ type }) => type === 'table')
  return (
    <Card title={section.title} isFlush>
      {section.blocks.map((block, index) =>
        block.type === 'table' ? (
          <ReportTable key={index} table={block} sectionTables={tables} />
        ) : (
          <View key={index} style={styles.paddedBlock}>
            <ReportBlock block={block} summary={summary} />
          </View>
        ),
      )}
    </Card>
  )
}

/** Shows a report as cards. Charts and badges follow the report's `language`, not the app's. */
export const ReportPreview = memo(function ReportPreview({ contentMd, summary, language }) {
  const { i18n } = useTranslation()
  const reportI18n = useMemo(() => i18n.cloneInstance({ lng: language }), [i18n, language])
  const { labels, sections } = parseReportDocument(contentMd)
  const [opening, ...otherSections] = sections

  return (
    <I18nextProvider i18n={reportI18n}>
      <OpeningCard label={labels.at(-1)} section={opening} />
      {otherSections.map((section) => (
        <SectionCard key={section.title} section={section} summary={summary} />
      ))}
    </I18nextProvider>
  )
})

const styles = StyleSheet.create({
  paddedBlock: { padding: spacing.md },
})
