import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Card, DateField, Field, FormTextField, SegmentedControl } from '@/components/common'

import { buildFieldRules, buildLevelOptions, MAX_ISSUE_DATE, MIN_ISSUE_DATE } from './policyFields'

export function PolicyFormFields({ control }) {
  const { t } = useTranslation()
  const rules = buildFieldRules(t)
  const getFieldProps = (name) => ({
    control,
    name,
    rules: rules[name],
    label: t(`policies.fields.${name}`),
  })

  return (
    <Card>
      <FormTextField {...getFieldProps('title')} />
      <FormTextField {...getFieldProps('issuer')} />
      <Controller
        control={control}
        name="level"
        render={({ field }) => (
          <Field label={t('policies.fields.level')}>
            <SegmentedControl
              options={buildLevelOptions(t)}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="issuedOn"
        rules={rules.issuedOn}
        render={({ field, fieldState }) => (
          <DateField
            label={t('policies.fields.issuedOn')}
            placeholder={t('policies.datePlaceholder')}
            value={field.value}
            minimumDate={MIN_ISSUE_DATE}
            maximumDate={MAX_ISSUE_DATE}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        {...getFieldProps('keywords')}
        hint={t('policies.keywordsHint')}
        autoCapitalize="none"
      />
      <FormTextField
        {...getFieldProps('body')}
        hint={t('policies.bodyHint')}
        multiline
        style={styles.body}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  // A fixed height makes a long law scroll inside the field, and fits above a phone's keyboard.
  body: { height: 200 },
})
