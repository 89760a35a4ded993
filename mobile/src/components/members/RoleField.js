import { useTranslation } from 'react-i18next'

import { Card, ChoiceRow, Field } from '@/components/common'

const ROLES = ['operator', 'enterprise', 'government', 'steward']

export function RoleField({ value, onChange }) {
  const { t } = useTranslation()
  return (
    <Field label={t('members.role')}>
      <Card isFlush role="radiogroup">
        {ROLES.map((role) => (
          <ChoiceRow
            key={role}
            type="radio"
            label={t(`roles.${role}`)}
            description={t(`roleDescriptions.${role}`)}
            isChecked={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </Card>
    </Field>
  )
}
