import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Card, ChoiceRow, Text } from '@/components/common'
import { colors, spacing } from '@/theme'
import { SOURCES } from '@/utils/dimensions'

export function CountedSourcesField({ control }) {
  const { t } = useTranslation()
  const { field } = useController({
    control,
    name: 'countedSources',
    rules: { required: 'zones.sourceRequired' },
  })

  function toggleSource(toggledSource) {
    field.onChange(
      SOURCES.filter((source) => field.value.includes(source) !== (source === toggledSource)),
    )
  }

  return (
    <Card title={t('zones.countedSources')} isFlush>
      <Text variant="small" color={colors.muted} style={styles.note}>
        {t('zones.countedSourcesHelp')}
      </Text>
      {SOURCES.map((source) => (
        <ChoiceRow
          key={source}
          label={t(`terms.source.${source}`)}
          description={t(`zones.sourceDescriptions.${source}`)}
          isChecked={field.value.includes(source)}
          onPress={() => toggleSource(source)}
        />
      ))}
      {field.value.length === 0 ? (
        <Text variant="small" color={colors.danger} role="alert" style={styles.note}>
          {t('zones.sourceRequired')}
        </Text>
      ) : (
        <Text variant="caption" style={styles.note}>
          {t('zones.countedSourcesChange')}
        </Text>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  note: { padding: spacing.md },
})
