import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { getErrorMessage } from '@/api/errors'
import { radii, spacing, tones } from '@/theme'

import { Button } from './Button'
import { Icon } from './Icon'
import { Row, Stack } from './Layout'
import { Text } from './Text'

const TONE_ICONS = {
  blue: 'information-outline',
  grey: 'information-outline',
  green: 'check-circle-outline',
  amber: 'alert-outline',
  red: 'alert-circle-outline',
}

export function Notice({ tone = 'blue', icon = TONE_ICONS[tone], title, action, children }) {
  const { fill, text } = tones[tone]
  return (
    <Row aria-live="polite" style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon} size={18} color={text} />
      <Stack gap={2} style={styles.content}>
        {title ? (
          <Text variant="smallStrong" color={text}>
            {title}
          </Text>
        ) : null}
        {children ? (
          <Text variant="small" color={text}>
            {children}
          </Text>
        ) : null}
        {action && <Button variant="text" textColor={text} style={styles.action} {...action} />}
      </Stack>
    </Row>
  )
}

/** Shows the message of `error`, or nothing without one. */
export function ErrorNotice({ error }) {
  const { t } = useTranslation()
  return error ? <Notice tone="red">{getErrorMessage(error, t)}</Notice> : null
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: spacing.md, borderRadius: radii.control },
  content: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.sm,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
})
