export const help = {
  links: {
    Support: {
      title: 'Contact support',
      hint: 'Send a message, or see your tickets',
    },
    AlertSettings: { title: 'Alerts', hint: 'Sounds and notifications' },
    ChangePassword: {
      title: 'Change password',
      hint: 'Keep your account safe',
    },
    Terms: { title: 'Terms of use', hint: 'The rules for using Pickbay' },
    Privacy: { title: 'Privacy policy', hint: 'What we store, and why' },
  },
  appearance: 'Appearance',
  themes: { system: 'Auto', light: 'Light', dark: 'Dark' },
  language: 'Language',
  languages: { system: 'Auto', en: 'English', es: 'Español' },
  about: 'About',
  version: 'Pickbay {{version}}',
  signOut: {
    title: 'Sign out of Pickbay?',
    message: 'This device will stop getting alerts about orders.',
    cancel: 'Stay signed in',
  },
  support: {
    subject: 'Subject',
    subjectPlaceholder: 'In a few words',
    message: 'Message',
    messagePlaceholder: 'What happened, and on which order?',
    replyHint: 'We’ll reply to {{email}}',
    send: 'Send message',
    sent: 'Message sent. Your ticket is #{{number}}',
  },
  tickets: {
    title: 'Your tickets',
    reference: '#{{number}} · {{date}}, {{time}}',
    states: { open: 'Open', closed: 'Closed' },
    showOlder: 'Show older tickets',
    emptyTitle: 'No tickets yet',
    emptyMessage: 'Messages you send to support appear here.',
  },
};

export const helpErrors = {
  too_many_tickets:
    'You’ve sent a lot of messages in the last hour. Please try again later.',
};
