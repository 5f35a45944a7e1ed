import type { TeamMember } from '../../shared/api/schema.generated';

export type MemberState =
  'deactivated' | 'suspended' | 'invited' | 'busy' | 'free';

export function getMemberState(member: TeamMember): MemberState {
  if (!member.active) {
    return 'deactivated';
  }
  if (
    member.accountStatus === 'suspended' ||
    member.accountStatus === 'invited'
  ) {
    return member.accountStatus;
  }
  return member.openOrderCount > 0 ? 'busy' : 'free';
}

/** Reports whether the member is active and, if they are a picker, able to sign in. */
export function canTakeOrders(member: TeamMember): boolean {
  return ['busy', 'free'].includes(getMemberState(member));
}
