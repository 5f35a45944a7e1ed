export const accounts = {
  forgotPassword: {
    title: 'Forgot password',
    heading: 'Let’s get you back in',
    intro:
      'Enter the email you sign in with, and we’ll send you a link to choose a new password.',
    submit: 'Send reset link',
    sentTitle: 'Check your email',
    sentMessage:
      'If {{email}} has a Pickbay account, a link is on its way. Can’t find it? Look in your spam folder.',
    backToSignIn: 'Back to sign in',
    sendAgain: 'Change email or send again',
  },
  changePassword: {
    title: 'Change password',
    current: 'Current password',
    currentRequired: 'Enter your current password.',
    new: 'New password',
    newRequired: 'Enter a new password.',
    newHint: 'At least 8 characters. A few unrelated words work well.',
    otherDevices:
      'You stay signed in here. Your other devices will be signed out.',
    submit: 'Save password',
    done: 'Password changed',
  },
};

export const accountsErrors = {
  invalid_email: 'Enter an email address like name@example.com.',
  password_too_long: 'That’s too long. Try something shorter.',
  wrong_password: 'That isn’t your current password.',
  too_many_attempts:
    'Too many wrong passwords. Try again in {{retryAfterMinutes}} min.',
  too_many_mails:
    'We’ve sent several emails already. Try again in {{retryAfterMinutes}} min.',
};
