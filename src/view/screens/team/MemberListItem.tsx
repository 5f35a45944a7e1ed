import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Column,
  IconButton,
  Row,
  SPACING,
  Text,
  Touchable,
} from '../../../design-system';
import type { TeamMember } from '../../../shared/api/schema.generated';
import { MemberStateBadge } from '../../elements/MemberStateBadge';
import { useCallMember } from './useCallMember';

export function MemberListItem({
  member,
  onPress,
}: {
  member: TeamMember;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const callMember = useCallMember(member);
  return (
    <Row gap="sm">
      <Column fill>
        <Touchable onPress={onPress}>
          <Row gap="md" style={styles.content}>
            <Avatar name={member.name} />
            <Column fill gap="xs">
              <Text
                variant="rowTitle"
                color={member.active ? 'textPrimary' : 'textTertiary'}
                numberOfLines={2}
              >
                {member.name}
              </Text>
              <Row>
                <MemberStateBadge member={member} />
              </Row>
            </Column>
          </Row>
        </Touchable>
      </Column>
      <IconButton
        icon={Phone}
        accessibilityLabel={t('team.call', { name: member.name })}
        onPress={callMember}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.md },
});
