export const dashboard = {
  earningsToday: 'Ingresos de hoy',
  counts: {
    pending: 'Nuevos',
    preparing: 'En curso',
    packed: 'Listos',
    dispatched: 'Enviados',
    cancelled: 'Cancelados',
  },
  status: {
    open: 'Abierta',
    busy: 'Ocupada +{{minutes}} min',
    paused: 'En pausa',
    closed: 'Cerrada',
  },
  addProduct: 'Añadir producto',
  durations: {
    quarterHour: '15 min',
    halfHour: '30 min',
    oneHour: '1 hora',
    twoHours: '2 horas',
    untilResumed: 'Hasta que reanude',
    untilEnded: 'Hasta que lo quite',
  },
  pause: {
    action: 'Pausar pedidos',
    resume: 'Reanudar pedidos',
    title: 'Pausar pedidos nuevos',
    hint: 'Los clientes no verán tu tienda. Los pedidos que ya tienes siguen.',
    started: 'Pedidos nuevos en pausa',
    ended: 'Pausa terminada',
  },
  busy: {
    title: 'Modo ocupado',
    on: 'Ocupado: activo',
    hint: 'Sigue recibiendo pedidos, con más tiempo para prepararlos. Ahora los clientes ven {{minutes}} min.',
    duration: '¿Cuánto tiempo?',
    extraTime: 'Empezar con tiempo extra',
    addMinutes: '+{{minutes}} min',
    end: 'Quitar modo ocupado',
    started: 'Modo ocupado activo. Los clientes ven {{minutes}} min',
    ended: 'Modo ocupado terminado',
  },
  setup: {
    progress: '{{doneCount}} de {{stepCount}}',
    title: 'Prepárate para tu primer pedido',
    remaining: 'Termina de configurar',
    hasHours: {
      title: 'Pon tu horario',
      hint: 'Cuándo pueden pedir los clientes',
    },
    hasProducts: {
      title: 'Añade productos',
      hint: 'Uno a uno o desde un archivo',
    },
    hasPicker: {
      title: 'Añade un preparador',
      hint: 'Recibe una invitación por correo',
    },
  },
  newOrders: 'Pedidos nuevos',
  seeAll: 'Ver todos',
};

export const dashboardErrors = {};
