import { useTranslation } from 'react-i18next'

import { listMembers } from '@/api/members'
import { Avatar, Badge, BadgeRow, CardHeader, ListRow, QueryList } from '@/components/common'
import { useProfile } from '@/hooks/useProfile'
import { useZoneInfiniteQuery } from '@/hooks/useZoneInfiniteQuery'

const STATUS_APPEARANCES = {
  active: { tone: 'green' },
  invited: { tone: 'amber', icon: 'email-outline' },
  removed: { tone: 'grey', icon: 'account-off-outline' },
}

function MemberRow({ member, onPress }) {
  const { t } = useTranslation()
  const isSelf = member.userId === useProfile().id
  const { tone, icon } = STATUS_APPEARANCES[member.status]
  return (
    <ListRow
      icon={icon}
      tone={tone}
      leading={<Avatar name={member.email} size={36} />}
      title={member.email}
      subtitle={
        <BadgeRow>
          <Badge
            label={t(`roles.${member.role}`)}
            tone={member.status === 'removed' ? 'grey' : 'blue'}
          />
          <Badge label={t(`members.statuses.${member.status}`)} tone={tone} />
          {isSelf && <Badge label={t('members.you')} />}
        </BadgeRow>
      }
      onPress={onPress}
    />
  )
}

export function MemberList({ onSelect }) {
  const { t } = useTranslation()
  const query = useZoneInfiniteQuery('members', listMembers)
  return (
    <QueryList
      query={query}
      cardHeader={<CardHeader title={t('members.listTitle')} caption={t('members.listCaption')} />}
      renderItem={({ item }) => <MemberRow member={item} onPress={() => onSelect(item)} />}
    />
  )
}
