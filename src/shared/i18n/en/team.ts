export const team = {
  title: 'Team',
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  addMember: 'Add member',
  emptyTitle: 'Build your team',
  emptyMessage:
    'Add the pickers who prepare your orders and the drivers who deliver them.',
  emptyAction: 'Add your first picker',
  summary: {
    title: 'Free right now',
    ratio: '{{freeCount}} of {{totalCount}}',
  },
  sections: {
    picker: 'Pickers',
    driver: 'Drivers',
    deactivated: 'Deactivated',
  },
  states: {
    free: 'Free',
    invited: 'Invite sent',
    suspended: 'Suspended',
    deactivated: 'Deactivated',
  },
  workload_one: '{{count}} open order',
  workload_other: '{{count}} open orders',
  suspendedNotice:
    'Pickbay has suspended this account. Contact support to restore it.',
  call: 'Call {{name}}',
  callFailed: 'This device can’t make calls. The number is {{phone}}.',
  actions: {
    call: 'Call',
    edit: 'Edit details',
    resendInvite: 'Resend invite',
    resendInviteHint: 'The earlier link stops working.',
    deactivate: 'Deactivate',
    deactivateHint: 'For time off. You can undo this.',
    reactivate: 'Reactivate',
    remove: 'Remove from team',
  },
  inviteSent: 'Invite sent to {{email}}',
  reactivated: '{{name}} is active again',
  deactivate: {
    title: 'Deactivate {{name}}?',
    picker:
      'They’ll be signed out and won’t get orders until you reactivate them.',
    driver: 'They won’t get deliveries until you reactivate them.',
    confirm: 'Deactivate',
    done: '{{name}} is deactivated',
    blocked_one:
      '{{name}} has {{count}} open order. Someone else has to take it before you can deactivate this member.',
    blocked_other:
      '{{name}} has {{count}} open orders. Someone else has to take them before you can deactivate this member.',
  },
  remove: {
    title: 'Remove {{name}}?',
    picker:
      'They’ll be signed out and lose their account. Past orders keep their name. You can’t undo this.',
    driver: 'Past orders keep their name. You can’t undo this.',
    confirm: 'Remove',
    done: '{{name}} was removed',
    blocked_one:
      '{{name}} has {{count}} open order. Someone else has to take it before you can remove this member.',
    blocked_other:
      '{{name}} has {{count}} open orders. Someone else has to take them before you can remove this member.',
  },
  reassign: {
    title: 'Reassign orders first',
    candidates: 'Reassign to',
    done: 'Reassigned to {{name}}',
    noCandidates: {
      picker:
        'No other picker is available. Open an order to pick it yourself, or wait until it’s finished.',
      driver:
        'No other driver is available. Add one, or wait until these orders are dispatched.',
    },
  },
  form: {
    addTitle: 'Add member',
    editTitle: 'Edit member',
    role: 'Role',
    roleHints: {
      picker:
        'Pickers sign in to prepare the orders you assign. They never see prices or money.',
      driver:
        'Drivers deliver the orders you assign. They don’t need an account.',
    },
    name: 'Name',
    namePlaceholder: 'Full name',
    nameRequired: 'Enter their name.',
    phone: 'Phone',
    phonePlaceholder: 'Mobile number',
    phoneRequired: 'Enter their phone number.',
    emailPlaceholder: 'name@example.com',
    emailRequired: 'Enter their email address.',
    emailHint: 'We’ll email them a link to choose a password.',
    emailChangeHint:
      'Changing this signs them out and sends an invite to the new address.',
    submit: { picker: 'Send invite', driver: 'Add driver' },
    added: '{{name}} is on the team',
    saved: 'Changes saved',
    missingTitle: 'Member not found',
    missingMessage: 'They may have been removed from the team.',
  },
};

export const teamErrors = {
  email_taken: 'This email already has a Pickbay account.',
  invalid_phone: 'Enter a phone number of 6 to 15 digits.',
  member_has_orders: 'They’ve just been given an order. Reassign it first.',
  not_invited: 'They don’t need an invite any more.',
  team_full: 'A team can have 500 members. Remove someone first.',
};
