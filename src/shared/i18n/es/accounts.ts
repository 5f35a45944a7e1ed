export const accounts = {
  forgotPassword: {
    title: 'Recuperar contraseña',
    heading: 'Vuelve a entrar',
    intro:
      'Escribe el correo con el que entras y te enviaremos un enlace para elegir otra contraseña.',
    submit: 'Enviar enlace',
    sentTitle: 'Revisa tu correo',
    sentMessage:
      'Si {{email}} tiene cuenta en Pickbay, el enlace va en camino. ¿No lo ves? Mira en el correo no deseado.',
    backToSignIn: 'Volver a iniciar sesión',
    sendAgain: 'Cambiar correo o reenviar',
  },
  changePassword: {
    title: 'Cambiar contraseña',
    current: 'Contraseña actual',
    currentRequired: 'Escribe tu contraseña actual.',
    new: 'Contraseña nueva',
    newRequired: 'Escribe una contraseña nueva.',
    newHint: 'Mínimo 8 caracteres. Prueba con varias palabras sueltas.',
    otherDevices:
      'Tu sesión sigue abierta aquí y se cierra en tus otros dispositivos.',
    submit: 'Guardar contraseña',
    done: 'Contraseña cambiada',
  },
};

export const accountsErrors = {
  invalid_email: 'Escribe un correo como nombre@example.com.',
  password_too_long: 'Es demasiado larga. Prueba con una más corta.',
  wrong_password: 'Esa no es tu contraseña actual.',
  too_many_attempts:
    'Demasiadas contraseñas incorrectas. Reintenta en {{retryAfterMinutes}} min.',
  too_many_mails:
    'Ya enviamos varios correos. Reintenta en {{retryAfterMinutes}} min.',
};
