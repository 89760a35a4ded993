import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { changeMemberRole, removeMember, resendInvitation } from '@/api/members'
import { useConfirm, useToast } from '@/components/common'
import { useCurrentZone } from '@/hooks/useCurrentZone'
import { useProfile } from '@/hooks/useProfile'
import { useZoneMutation } from '@/hooks/useZoneMutation'

/** The actions share one mutation, so they run one at a time and only the last error shows. */
export function useMemberActions(member, onDone) {
  const { t, i18n } = useTranslation()
  const confirmAction = useConfirm()
  const showToast = useToast()
  const zone = useCurrentZone()
  const isSelf = member.userId === useProfile().id
  const mutation = useZoneMutation(
    ({ request, ...variables }) => request({ memberId: member.id, ...variables }),
    { hasInlineError: true },
  )

  function sendRequest(request, variables, successKey) {
    function onSuccess() {
      showToast(t(successKey, { email: member.email }))
      onDone()
      if (isSelf) router.back()
    }
    mutation.mutate({ request, ...variables }, { onSuccess })
  }

  function confirmOwnDemotion() {
    return confirmAction({
      title: t('members.demoteSelfTitle'),
      message: t('members.demoteSelfMessage'),
      confirmLabel: t('members.saveRole'),
    })
  }

  async function handleRoleChange(role) {
    if (isSelf && !(await confirmOwnDemotion())) return
    sendRequest(changeMemberRole, { role }, 'members.roleChanged')
  }

  async function handleRemove() {
    const isConfirmed = await confirmAction({
      title: t('members.removeTitle', { email: member.email }),
      message: t(`members.removeMessages.${isSelf ? 'self' : member.status}`, { zone: zone.name }),
      confirmLabel: t('members.remove'),
    })
    if (isConfirmed) sendRequest(removeMember, {}, 'members.removed')
  }

  function handleResend() {
    sendRequest(resendInvitation, { language: i18n.language }, 'members.invitationSent')
  }

  return { mutation, handleRoleChange, handleRemove, handleResend }
}
