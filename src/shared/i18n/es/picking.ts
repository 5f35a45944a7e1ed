export const picking = {
  self: {
    start: 'Lo preparo yo',
    continue: 'Seguir preparando',
    progress: 'Lo preparas tú',
  },
  preference: {
    substitute: 'El cliente acepta un sustituto',
    remove: 'Sin sustitutos',
  },
  item: {
    found: 'Hay {{foundQty}} de {{qty}}',
    substituteAtPrice: 'Sustituto: {{qty}} × {{name}} a {{price}}',
    originalTotal: 'Se pidió por {{amount}}',
  },
  options: {
    foundFewer: 'Hay menos',
    foundFewerHint: 'El cliente solo paga lo que hay.',
    substitute: 'Sustituir',
    changeSubstitute: 'Cambiar sustituto',
    undo: 'Deshacer cambios',
    pickerHint:
      '¿No lo encuentras o no alcanza? Avisamos a tu encargado, que puede elegir un sustituto o menos cantidad.',
    pickerLastItemHint:
      'Antes pregunta a tu encargado si sirve un sustituto o menos cantidad.',
  },
  foundQty: {
    question: '¿Cuántos hay?',
    range: 'Escribe un número de 1 a {{maxQty}}.',
  },
  substitute: {
    question_one: 'Elige un sustituto para {{count}} artículo',
    question_many: 'Elige un sustituto para {{count}} artículos',
    question_other: 'Elige un sustituto para {{count}} artículos',
    priceRule: 'El cliente nunca paga más de {{price}} por unidad.',
    search: 'Buscar productos',
    stock: '{{stock}} en stock',
    usualPrice: 'normalmente {{price}}',
    unitPrice: '{{price}} c/u',
    noSuggestionTitle: 'No hay más en esta categoría',
    noMatchTitle: 'Nada en stock coincide',
    emptyMessage: 'Busca otro producto por nombre, SKU o código de barras.',
  },
  decision: {
    title: 'Sin encontrar',
    remove: 'Quitar',
    summary_one: '{{count}} artículo por decidir',
    summary_many: '{{count}} artículos por decidir',
    summary_other: '{{count}} artículos por decidir',
  },
  changes: {
    item_unavailable: 'No se encontró {{name}}',
    item_removed: 'Se quitó {{name}}',
    item_short: '{{name}}: hay {{foundQty}} de {{qty}}',
    item_substituted:
      '{{substituteQty}} × {{substituteName}} en lugar de {{name}}',
    item_restored: '{{name}}: de nuevo como se pidió',
    time_extended: '{{minutes}} minutos más',
  },
  checklist: {
    aisle: 'Pasillo {{aisle}}',
    doneCount: '{{pickedCount}} de {{count}} listos',
    showQueue: 'Ir a mis pedidos',
    otherItems: 'Otros artículos',
    timeLeft: 'Quedan {{minutes}} min',
    overdue: '{{minutes}} min tarde',
    substituteFor: 'Sustituye a {{name}}',
    scanned: '{{scannedQty}} de {{qty}} escaneados',
  },
  scan: {
    label: 'Escanea o escribe',
    showKeyboard: 'Mostrar teclado',
    hideKeyboard: 'Ocultar teclado',
    results: {
      counted: '{{name}}: {{scannedQty}} de {{qty}}',
      completed: 'Todo escaneado: {{name}}',
      surplus: 'Ya tienes todas las unidades de {{name}}.',
      unavailable: '{{name}} figura como que no hay. Primero marca que sí hay.',
      wrong: 'Artículo equivocado. {{code}} no está en esta lista.',
    },
  },
  extension: {
    title: '¿Necesitas más tiempo?',
    readyBy: 'Listo para las {{time}}',
    option: '+{{minutes}} min',
    optionLabel: 'Añadir {{minutes}} minutos',
  },
  delivery: {
    share: 'Enviar al repartidor',
    heading: '{{storeName}}: pedido #{{number}} para {{name}}',
    failed: 'No pudimos compartir. Inténtalo de nuevo.',
  },
  automation: {
    title: 'Automatización',
    subtitle: 'Deja la rutina a Pickbay',
    busySection: 'Con mucho trabajo',
    awaySection: 'Cuando no estás',
    footnote:
      'Los cambios se guardan al instante. La actividad de cada pedido muestra qué pasos fueron automáticos.',
    autoAccept: {
      title: 'Aceptación automática',
      description:
        'Cada pedido nuevo se acepta al instante. Te seguimos avisando.',
    },
    autoAssign: {
      title: 'Asignación automática',
      description:
        'Cada pedido aceptado va al preparador activo con menos artículos pendientes.',
    },
    autoPause: {
      title: 'Pausar si nadie atiende',
      description:
        'Tras tres pedidos perdidos seguidos, no entran más durante el resto del día.',
    },
  },
  unattended: {
    pausedTitle: 'Pausamos tu tienda',
    pausedMessage:
      'Nadie respondió a tres pedidos seguidos, así que hoy no entrarán más.',
    resume: 'Reanudar pedidos',
    resumed: 'Tu tienda ya no está en pausa',
    offerTitle_one: 'Hoy se perdió {{count}} pedido',
    offerTitle_many: 'Hoy se perdieron {{count}} pedidos',
    offerTitle_other: 'Hoy se perdieron {{count}} pedidos',
    offerMessage:
      '¿Pausar la tienda el resto del día tras tres pedidos perdidos seguidos, para no hacer esperar a los clientes?',
    enable: 'Activar',
    enabled: 'Tu tienda se pausará si nadie atiende',
    dismiss: 'Ahora no',
  },
};

export const pickingErrors = {
  substitution_declined: 'El cliente no quiere sustitutos para este artículo.',
  substitute_not_available:
    'Ya no queda suficiente de ese producto. Elige otro.',
  same_product: 'Elige otro producto como sustituto.',
  exceeds_ordered: 'Es más de lo que pidió el cliente.',
  exceeds_missing: 'Un sustituto solo reemplaza los artículos que faltan.',
  too_many_changes: 'Este pedido ya cambió demasiadas veces.',
};
