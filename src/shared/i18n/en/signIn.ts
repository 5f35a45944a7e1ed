export const signIn = {
  tagline: 'Every order, from shelf to door',
  title: 'Sign in to your store',
  email: 'Email',
  emailPlaceholder: 'you@yourstore.com',
  emailRequired: 'Enter your email address.',
  password: 'Password',
  passwordPlaceholder: 'Your password',
  passwordRequired: 'Enter your password.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  forgotPassword: 'Forgot password?',
  submit: 'Sign in',
  partnersOnly: 'For registered partners',
  terms: 'Terms',
  privacy: 'Privacy',
  rateLimited:
    'Too many failed attempts. Try again in {{retryAfterMinutes}} min, or reset your password to sign in now.',
  // Keyed by the role that was selected.
  wrongRole: {
    retailer: 'This login is for pickers',
    picker: 'This login is for retailers',
  },
};

export const signInErrors = {
  invalid_credentials: 'Wrong email or password',
  inactive: 'Partner account inactive, contact support',
};
