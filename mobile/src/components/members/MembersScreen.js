import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, Columns, ScreenFrame, ScrollPane } from '@/components/common'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useIsTablet } from '@/hooks/useIsTablet'

import { InvitationCard, InvitationSheet, NEW_INVITATION } from './Invitation'
import { MemberList } from './MemberList'
import { MemberSheet } from './MemberSheet'

function PhoneLayout({ memberList, onInvite }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const inviteButton = (
    <Button
      icon="account-plus-outline"
      label={t('members.invite')}
      disabled={!isOnline}
      onPress={onInvite}
    />
  )
  return <ScreenFrame footer={inviteButton}>{memberList}</ScreenFrame>
}

function TabletLayout({ memberList }) {
  const invitationPane = (
    <ScrollPane>
      <InvitationCard />
    </ScrollPane>
  )
  return (
    <ScreenFrame>
      <Columns isFullHeight leftFlex={5} rightFlex={4} left={memberList} right={invitationPane} />
    </ScreenFrame>
  )
}

export function MembersScreen() {
  const Layout = useIsTablet() ? TabletLayout : PhoneLayout
  const [selectedMember, setSelectedMember] = useState(null)
  const [invitation, setInvitation] = useState(null)

  function openMember(member) {
    if (member.status === 'removed') setInvitation(member)
    else setSelectedMember(member)
  }

  return (
    <>
      <Layout
        memberList={<MemberList onSelect={openMember} />}
        onInvite={() => setInvitation(NEW_INVITATION)}
      />
      {selectedMember && (
        <MemberSheet member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
      {invitation && (
        <InvitationSheet invitation={invitation} onClose={() => setInvitation(null)} />
      )}
    </>
  )
}
