import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../../design-system';
import { useListTeamMembersQuery } from '../../../shared/redux/teamApi';
import type { ScreenProps } from '../../../shared/routes';
import { QueryContent } from '../../elements/QueryContent';
import { Screen } from '../../elements/Screen';
import { ScrollContent } from '../../elements/ScrollContent';
import { MemberForm } from './MemberForm';

export function MemberFormScreen({
  navigation,
  route,
}: ScreenProps<'MemberForm'>) {
  const { t } = useTranslation();
  const memberId = route.params?.memberId;
  const teamQuery = useListTeamMembersQuery(undefined, { skip: !memberId });
  const member = teamQuery.data?.items.find(({ id }) => id === memberId);

  if (!memberId || member) {
    return (
      <MemberForm key={memberId} member={member} onBack={navigation.goBack} />
    );
  }
  return (
    <Screen title={t('team.form.editTitle')} onBack={navigation.goBack}>
      <ScrollContent>
        <QueryContent query={teamQuery} skeleton={['fields']}>
          {() => (
            <EmptyState
              icon={UserX}
              title={t('team.form.missingTitle')}
              message={t('team.form.missingMessage')}
              action={
                <Button
                  label={t('common.goBack')}
                  onPress={navigation.goBack}
                />
              }
            />
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
