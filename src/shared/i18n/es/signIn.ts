export const signIn = {
  tagline: 'Cada pedido, del estante a la puerta',
  title: 'Entra en tu tienda',
  email: 'Correo',
  emailPlaceholder: 'tu@tutienda.com',
  emailRequired: 'Escribe tu correo.',
  password: 'Contraseña',
  passwordPlaceholder: 'Tu contraseña',
  passwordRequired: 'Escribe tu contraseña.',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  forgotPassword: '¿Olvidaste tu contraseña?',
  submit: 'Iniciar sesión',
  partnersOnly: 'Solo asociados',
  terms: 'Términos',
  privacy: 'Privacidad',
  rateLimited:
    'Demasiados intentos fallidos. Reintenta en {{retryAfterMinutes}} min o recupera tu contraseña para entrar ahora.',
  // Keyed by the role that was selected.
  wrongRole: {
    retailer: 'Esta cuenta es de preparador',
    picker: 'Esta cuenta es de encargado',
  },
};

export const signInErrors = {
  invalid_credentials: 'Correo o contraseña incorrectos',
  inactive: 'Cuenta inactiva, contacta con soporte',
};
