import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { listMembers } from '@/api/members'
import { Avatar, Badge, CardHeader, CardList, ListRow, QueryState, Row } from '@/components/common'
import { useProfile } from '@/hooks/useProfile'
import { useZoneInfiniteQuery } from '@/hooks/useZoneInfiniteQuery'
import { spacing } from '@/theme'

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
        <Row gap={spacing.xs} style={styles.badges}>
          <Badge
            label={t(`roles.${member.role}`)}
            tone={member.status === 'removed' ? 'grey' : 'blue'}
          />
          <Badge label={t(`members.statuses.${member.status}`)} tone={tone} />
          {isSelf && <Badge label={t('members.you')} />}
        </Row>
      }
      onPress={onPress}
    />
  )
}

export function MemberList({ onSelect }) {
  const { t } = useTranslation()
  const query = useZoneInfiniteQuery('members', listMembers)
  return (
    <CardList
      query={query}
      data={query.data?.items ?? []}
      onRefresh={query.refetch}
      header={!query.isSuccess && <QueryState query={query} skeleton="list" />}
      cardHeader={<CardHeader title={t('members.listTitle')} caption={t('members.listCaption')} />}
      renderItem={({ item }) => <MemberRow member={item} onPress={() => onSelect(item)} />}
    />
  )
}

const styles = StyleSheet.create({
  badges: { flexWrap: 'wrap', marginTop: 2 },
})
