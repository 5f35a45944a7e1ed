export const help = {
  links: {
    Support: {
      title: 'Contactar con soporte',
      hint: 'Escríbenos o mira tus consultas',
    },
    AlertSettings: { title: 'Avisos', hint: 'Sonidos y notificaciones' },
    ChangePassword: { title: 'Cambiar contraseña', hint: 'Protege tu cuenta' },
    Terms: { title: 'Términos de uso', hint: 'Las reglas para usar Pickbay' },
    Privacy: {
      title: 'Política de privacidad',
      hint: 'Qué guardamos y por qué',
    },
  },
  appearance: 'Apariencia',
  themes: { system: 'Auto', light: 'Claro', dark: 'Oscuro' },
  language: 'Idioma',
  languages: { system: 'Auto', en: 'English', es: 'Español' },
  about: 'Acerca de',
  version: 'Pickbay {{version}}',
  signOut: {
    title: '¿Cerrar sesión en Pickbay?',
    message: 'Este dispositivo dejará de recibir avisos de pedidos.',
    cancel: 'Seguir aquí',
  },
  support: {
    subject: 'Asunto',
    subjectPlaceholder: 'En pocas palabras',
    message: 'Mensaje',
    messagePlaceholder: '¿Qué pasó y en qué pedido?',
    replyHint: 'Te responderemos a {{email}}',
    send: 'Enviar mensaje',
    sent: 'Mensaje enviado. Tu consulta es la #{{number}}',
  },
  tickets: {
    title: 'Tus consultas',
    reference: '#{{number}} · {{date}}, {{time}}',
    states: { open: 'Abierta', closed: 'Cerrada' },
    showOlder: 'Ver consultas anteriores',
    emptyTitle: 'Aún no hay consultas',
    emptyMessage: 'Aquí verás los mensajes que envíes a soporte.',
  },
};

export const helpErrors = {
  too_many_tickets:
    'Enviaste muchos mensajes en la última hora. Reintenta más tarde.',
};
