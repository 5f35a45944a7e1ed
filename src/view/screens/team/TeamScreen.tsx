import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconButton,
  ListCard,
  SectionHeader,
} from '../../../design-system';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { TeamMember } from '../../../shared/api/schema.generated';
import { useListTeamMembersQuery } from '../../../shared/redux/teamApi';
import type { TabScreenProps } from '../../../shared/routes';
import { ActionButton } from '../../elements/ActionButton';
import { QueryContent } from '../../elements/QueryContent';
import { Screen } from '../../elements/Screen';
import { ScrollContent } from '../../elements/ScrollContent';
import { MemberListItem } from './MemberListItem';
import { MemberSheets } from './MemberSheets';
import { TeamSummary } from './TeamSummary';

const SECTIONS = ['picker', 'driver', 'deactivated'] as const;

export function TeamScreen({ navigation }: TabScreenProps<'Team'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const teamQuery = useListTeamMembersQuery();
  const [selectedId, setSelectedId] = useState<string>();
  const members = teamQuery.data?.items ?? [];
  const selectedMember = members.find(({ id }) => id === selectedId);
  const addMember = () => navigation.navigate('MemberForm');

  return (
    <Screen
      title={t('team.title')}
      subtitle={
        members.length > 0
          ? t('team.memberCount', { count: members.length })
          : undefined
      }
      actions={
        <IconButton
          variant="primary"
          icon={Plus}
          accessibilityLabel={t('team.addMember')}
          isDisabled={isOffline}
          onPress={addMember}
        />
      }
    >
      <ScrollContent onRefresh={teamQuery.refetch}>
        <QueryContent query={teamQuery} skeleton={['summary', 'rows']}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState
                icon={Users}
                title={t('team.emptyTitle')}
                message={t('team.emptyMessage')}
                action={
                  <ActionButton
                    label={t('team.emptyAction')}
                    onPress={addMember}
                  />
                }
              />
            ) : (
              <>
                <TeamSummary members={items} />
                <MemberSections members={items} onSelect={setSelectedId} />
              </>
            )
          }
        </QueryContent>
      </ScrollContent>
      {selectedMember && (
        <MemberSheets
          member={selectedMember}
          team={members}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </Screen>
  );
}

function MemberSections({
  members,
  onSelect,
}: {
  members: TeamMember[];
  onSelect: (memberId: string) => void;
}) {
  const { t } = useTranslation();
  return SECTIONS.map(section => {
    const sectionMembers = members.filter(
      ({ active, role }) => (active ? role : 'deactivated') === section,
    );
    return (
      sectionMembers.length > 0 && (
        <Fragment key={section}>
          <SectionHeader title={t(`team.sections.${section}`)} />
          <ListCard>
            {sectionMembers.map(member => (
              <MemberListItem
                key={member.id}
                member={member}
                onPress={() => onSelect(member.id)}
              />
            ))}
          </ListCard>
        </Fragment>
      )
    );
  });
}
