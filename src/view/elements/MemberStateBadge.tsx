import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '../../design-system';
import type { TeamMember } from '../../shared/api/schema.generated';
import { getMemberState, type MemberState } from './memberState';

const STATE_TONES: Record<MemberState, Tone> = {
  deactivated: 'neutral',
  suspended: 'danger',
  invited: 'warning',
  busy: 'info',
  free: 'success',
};

export function MemberStateBadge({ member }: { member: TeamMember }) {
  const { t } = useTranslation();
  const state = getMemberState(member);
  const label =
    state === 'busy'
      ? t('team.workload', { count: member.openOrderCount })
      : t(`team.states.${state}`);
  return <Badge tone={STATE_TONES[state]} dot="static" label={label} />;
}
