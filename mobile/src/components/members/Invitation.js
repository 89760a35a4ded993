import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { inviteMember } from '@/api/members'
import { EmailField } from '@/components/auth/EmailField'
import { Button, Card, ErrorNotice, Sheet, useToast } from '@/components/common'
import { useZoneMutation } from '@/hooks/useZoneMutation'

import { RoleField } from './RoleField'

export const NEW_INVITATION = { email: '', role: 'operator' }

function useInvitationForm({ email, role }, onSent) {
  const { t, i18n } = useTranslation()
  const showToast = useToast()
  const { control, handleSubmit, reset } = useForm({ defaultValues: { email, role } })
  const sending = useZoneMutation(inviteMember, {
    hasInlineError: true,
    onSuccess(member) {
      showToast(t('members.invitationSent', { email: member.email }))
      reset()
      onSent?.()
    },
  })
  const submitForm = handleSubmit((values) =>
    sending.mutate({ ...values, language: i18n.language }),
  )
  return { control, sending, submitForm }
}

function InvitationFields({ control }) {
  const { t } = useTranslation()
  return (
    <>
      <EmailField control={control} hint={t('members.emailHint')} autoComplete="off" />
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RoleField value={field.value} onChange={field.onChange} />}
      />
    </>
  )
}

function InvitationActions({ sending, submitForm }) {
  const { t } = useTranslation()
  return (
    <>
      <ErrorNotice error={sending.error} />
      <Button
        icon="send-outline"
        label={t('members.sendInvitation')}
        loading={sending.isPending}
        disabled={sending.isDisabled}
        onPress={submitForm}
      />
    </>
  )
}

export function InvitationSheet({ invitation, onClose }) {
  const { t } = useTranslation()
  const form = useInvitationForm(invitation, onClose)
  return (
    <Sheet
      visible
      title={t('members.invite')}
      onClose={onClose}
      footer={<InvitationActions {...form} />}
    >
      <InvitationFields {...form} />
    </Sheet>
  )
}

export function InvitationCard() {
  const { t } = useTranslation()
  const form = useInvitationForm(NEW_INVITATION)
  return (
    <Card title={t('members.invite')}>
      <InvitationFields {...form} />
      <InvitationActions {...form} />
    </Card>
  )
}
