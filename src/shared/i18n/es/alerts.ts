export const alerts = {
  title: 'Avisos de pedidos',
  channels: { orders: 'Pedidos', connection: 'Estado de la conexión' },
  backgroundService: {
    live: 'Esperando pedidos',
    offline: 'Sin conexión: aquí no llegan pedidos',
  },
  permissionBanner: 'Solo verás pedidos nuevos con la app abierta.',
  batteryBanner: 'El ahorro de batería puede retrasar los pedidos.',
  turnOn: 'Activar',
  foregroundBanner: 'Deja Pickbay en pantalla para oír los pedidos.',
  fix: 'Ajustar',
  why: '¿Por qué?',
  view: 'Ver',
  dismiss: 'Cerrar aviso',
  pending: {
    heading_one: 'Pedido nuevo',
    heading_many: '{{count}} nuevos',
    heading_other: '{{count}} nuevos',
    accept: 'Aceptar pedido {{number}}',
  },
  messages: {
    new_order: {
      title: 'Pedido nuevo #{{number}}',
      body: 'Tienes 5 minutos para aceptarlo.',
    },
    order_auto_accepted: {
      title: 'Pedido nuevo #{{number}}, ya aceptado',
      body: 'Ábrelo para ver qué preparar.',
    },
    customer_cancelled: {
      title: 'Pedido #{{number}} cancelado',
      body: 'El cliente lo canceló. No lo envíes.',
    },
    item_unavailable: {
      title: 'Falta un artículo del pedido #{{number}}',
      body: 'Tu preparador no encontró un artículo.',
    },
    store_auto_paused: {
      title: 'Tu tienda está en pausa',
      body: 'Se perdieron tres pedidos seguidos. Reanuda cuando puedas.',
    },
    order_assigned: {
      title: 'El pedido #{{number}} es tuyo',
      body: 'Ábrelo para empezar a prepararlo.',
    },
    order_reassigned: {
      title: 'Pedido #{{number}} reasignado',
      body: 'Ahora lo prepara otra persona.',
    },
    order_cancelled: {
      title: 'Pedido #{{number}} cancelado',
      body: 'Deja de prepararlo y devuelve todo a su lugar.',
    },
  },
  sound: {
    heading: 'Sonido de aviso',
    retailer: 'Suena hasta que respondas a cada pedido nuevo',
    picker: 'Suena cuando cambian tus pedidos',
    hint: 'Suena incluso en silencio. Sube el volumen para oírlo en toda la tienda.',
    test: 'Probar sonido',
    playing: 'Sonando el aviso',
    failed: 'No se pudo reproducir el sonido. Reinicia la app y reintenta.',
  },
  device: 'Este dispositivo',
  notifications: {
    granted: {
      title: 'Notificaciones activadas',
      hint: 'Cámbialo en los ajustes del dispositivo.',
    },
    denied: {
      title: 'Notificaciones desactivadas',
      hint: 'Actívalas en los ajustes del dispositivo.',
    },
  },
  keepAwake: {
    title: 'No apagar la pantalla',
    retailer: 'Con la tienda abierta. Deja el dispositivo enchufado.',
    picker: 'Con Pickbay abierto. Gasta más batería.',
  },
  battery: {
    optimized: {
      title: 'Ahorro de batería activado',
      hint: 'Abre la lista y elige Todas las apps, Pickbay y «No optimizar».',
    },
    exempt: {
      title: 'Ahorro de batería desactivado',
      hint: 'Pickbay sigue conectado con la pantalla apagada.',
    },
  },
  background: {
    supported: {
      title: 'Con la pantalla apagada',
      body: 'Los avisos llegan mientras veas «Esperando pedidos» en tus notificaciones. Si cierras Pickbay o reinicias el dispositivo, no llegan hasta que vuelvas a abrirlo.',
    },
    unsupported: {
      title: 'Deja Pickbay en pantalla',
      body: 'El iPhone y el iPad pausan Pickbay cuando bloqueas la pantalla o cambias de app, y entonces no te llega ningún aviso. Pickbay se pone al día en cuanto vuelves.',
    },
  },
};
