import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Button, ErrorNotice, Notice, Row, Sheet, Text } from '@/components/common'
import { tones } from '@/theme'

import { RoleField } from './RoleField'
import { useMemberActions } from './useMemberActions'

export function MemberSheet({ member, onClose }) {
  const { t } = useTranslation()
  const [role, setRole] = useState(member.role)
  const { mutation, handleRoleChange, handleRemove, handleResend } = useMemberActions(
    member,
    onClose,
  )
  const isRoleChanged = role !== member.role
  const resendAction = {
    label: t('members.resendInvitation'),
    disabled: mutation.isDisabled,
    onPress: handleResend,
  }

  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      <Row>
        <Button
          variant="secondary"
          label={t('members.remove')}
          buttonColor={tones.red.fill}
          textColor={tones.red.text}
          disabled={mutation.isDisabled}
          onPress={handleRemove}
          style={styles.button}
        />
        <Button
          label={t('members.saveRole')}
          loading={mutation.isPending && isRoleChanged}
          disabled={mutation.isDisabled || !isRoleChanged}
          onPress={() => handleRoleChange(role)}
          style={styles.button}
        />
      </Row>
    </>
  )

  return (
    <Sheet visible title={t('members.manage')} onClose={onClose} footer={footer}>
      <Text selectable>{member.email}</Text>
      {member.status === 'invited' && (
        <Notice tone="amber" icon="email-outline" action={resendAction}>
          {t('members.invitationPending')}
        </Notice>
      )}
      <RoleField value={role} onChange={setRole} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  button: { flex: 1 },
})
