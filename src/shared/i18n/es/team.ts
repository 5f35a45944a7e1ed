export const team = {
  title: 'Equipo',
  memberCount_one: '{{count}} persona',
  memberCount_many: '{{count}} personas',
  memberCount_other: '{{count}} personas',
  addMember: 'Añadir persona',
  emptyTitle: 'Forma tu equipo',
  emptyMessage:
    'Añade a quienes preparan tus pedidos y a quienes los reparten.',
  emptyAction: 'Añadir un preparador',
  summary: { title: 'Libres ahora', ratio: '{{freeCount}} de {{totalCount}}' },
  sections: {
    picker: 'Preparadores',
    driver: 'Repartidores',
    deactivated: 'Desactivados',
  },
  states: {
    free: 'Libre',
    invited: 'Invitado',
    suspended: 'Suspendido',
    deactivated: 'Desactivado',
  },
  workload_one: '{{count}} pedido abierto',
  workload_many: '{{count}} pedidos abiertos',
  workload_other: '{{count}} pedidos abiertos',
  suspendedNotice:
    'Pickbay suspendió esta cuenta. Contacta con soporte para recuperarla.',
  call: 'Llamar a {{name}}',
  callFailed: 'Este dispositivo no hace llamadas. El número es {{phone}}.',
  actions: {
    call: 'Llamar',
    edit: 'Editar datos',
    resendInvite: 'Reenviar invitación',
    resendInviteHint: 'El enlace anterior deja de funcionar.',
    deactivate: 'Desactivar',
    deactivateHint: 'Para ausencias. Se puede deshacer.',
    reactivate: 'Reactivar',
    remove: 'Quitar del equipo',
  },
  inviteSent: 'Invitación enviada a {{email}}',
  reactivated: 'Reactivaste a {{name}}',
  deactivate: {
    title: '¿Desactivar a {{name}}?',
    picker:
      'Se cerrará su sesión y no recibirá pedidos hasta que reactives su cuenta.',
    driver: 'No recibirá entregas mientras no vuelva a estar en activo.',
    confirm: 'Desactivar',
    done: 'Desactivaste a {{name}}',
    blocked_one:
      '{{name}} tiene {{count}} pedido abierto. Pásalo a alguien más para poder desactivar a esta persona.',
    blocked_many:
      '{{name}} tiene {{count}} pedidos abiertos. Pásalos a alguien más para poder desactivar a esta persona.',
    blocked_other:
      '{{name}} tiene {{count}} pedidos abiertos. Pásalos a alguien más para poder desactivar a esta persona.',
  },
  remove: {
    title: '¿Quitar a {{name}}?',
    picker:
      'Se cerrará su sesión y perderá su cuenta. Los pedidos anteriores conservan su nombre. No se puede deshacer.',
    driver: 'Los pedidos anteriores conservan su nombre. No se puede deshacer.',
    confirm: 'Quitar',
    done: 'Quitaste a {{name}}',
    blocked_one:
      '{{name}} tiene {{count}} pedido abierto. Pásalo a alguien más para poder quitar a esta persona.',
    blocked_many:
      '{{name}} tiene {{count}} pedidos abiertos. Pásalos a alguien más para poder quitar a esta persona.',
    blocked_other:
      '{{name}} tiene {{count}} pedidos abiertos. Pásalos a alguien más para poder quitar a esta persona.',
  },
  reassign: {
    title: 'Primero reasigna sus pedidos',
    candidates: 'Reasignar a',
    done: 'Reasignado a {{name}}',
    noCandidates: {
      picker:
        'No hay otro preparador disponible. Abre un pedido para prepararlo tú o espera a que termine.',
      driver:
        'No hay otro repartidor disponible. Añade uno o espera a que se envíen estos pedidos.',
    },
  },
  form: {
    addTitle: 'Añadir persona',
    editTitle: 'Editar persona',
    role: 'Rol',
    roleHints: {
      picker:
        'Los preparadores entran en la app para preparar los pedidos que asignas. Nunca ven precios ni dinero.',
      driver:
        'Los repartidores entregan los pedidos que asignas. No necesitan cuenta.',
    },
    name: 'Nombre',
    namePlaceholder: 'Nombre y apellido',
    nameRequired: 'Escribe su nombre.',
    phone: 'Teléfono',
    phonePlaceholder: 'Número de teléfono',
    phoneRequired: 'Escribe su teléfono.',
    emailPlaceholder: 'nombre@example.com',
    emailRequired: 'Escribe su correo.',
    emailHint: 'Le enviaremos un enlace para elegir contraseña.',
    emailChangeHint:
      'Si lo cambias, se cierra su sesión y enviamos una invitación al correo nuevo.',
    submit: { picker: 'Enviar invitación', driver: 'Añadir repartidor' },
    added: '{{name}} ya está en el equipo',
    saved: 'Cambios guardados',
    missingTitle: 'No encontramos a esta persona',
    missingMessage: 'Quizá ya no está en el equipo.',
  },
};

export const teamErrors = {
  email_taken: 'Este correo ya tiene cuenta en Pickbay.',
  invalid_phone: 'Escribe un teléfono de 6 a 15 dígitos.',
  member_has_orders: 'Acaba de recibir un pedido. Reasígnalo primero.',
  not_invited: 'Ya no necesita invitación.',
  team_full: 'Un equipo admite 500 personas. Primero quita a alguien.',
};
