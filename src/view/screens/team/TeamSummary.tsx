import { useTranslation } from 'react-i18next';
import { Column, Row, SummaryCard, Text } from '../../../design-system';
import type {
  MemberRole,
  TeamMember,
} from '../../../shared/api/schema.generated';
import { canTakeOrders, getMemberState } from '../../elements/memberState';

const ROLES: readonly MemberRole[] = ['picker', 'driver'];

/** How many members of each role have no open order. It is absent until somebody can take orders. */
export function TeamSummary({ members }: { members: TeamMember[] }) {
  const { t } = useTranslation();
  const figures = ROLES.map(role => {
    const available = members.filter(
      member => member.role === role && canTakeOrders(member),
    );
    const freeCount = available.filter(
      member => getMemberState(member) === 'free',
    ).length;
    return { role, freeCount, totalCount: available.length };
  }).filter(({ totalCount }) => totalCount > 0);
  if (figures.length === 0) {
    return null;
  }
  return (
    <SummaryCard>
      <Column gap="xs">
        <Text variant="overline" color="accent">
          {t('team.summary.title')}
        </Text>
        <Row gap="lg" align="flex-start">
          {figures.map(({ role, freeCount, totalCount }) => (
            <Column key={role} fill accessible>
              <Text
                variant="figure"
                color="onSummary"
                maxFontSizeMultiplier={1.4}
              >
                {t('team.summary.ratio', { freeCount, totalCount })}
              </Text>
              <Text color="onSummaryMuted" maxFontSizeMultiplier={1.4}>
                {t(`team.sections.${role}`)}
              </Text>
            </Column>
          ))}
        </Row>
      </Column>
    </SummaryCard>
  );
}
