import { useTranslation } from 'react-i18next';
import { Avatar, Badge, Card, Column, Row, Text } from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';

export function AccountCard() {
  const { t } = useTranslation();
  const { displayName, email, role } = useAccount();
  return (
    <Card>
      <Row gap="md">
        <Avatar name={displayName} />
        <Column fill gap="xs">
          <Row gap="sm">
            <Column fill>
              <Text variant="rowTitle">{displayName}</Text>
            </Column>
            <Badge tone="info" label={t(`common.roles.${role}`)} />
          </Row>
          <Text
            variant="caption"
            color="textTertiary"
            maxFontSizeMultiplier={1.4}
          >
            {email}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
