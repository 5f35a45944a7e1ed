export const legal = {
  inShort: 'En resumen',
  Terms: {
    summary:
      'Pickbay es para las tiendas asociadas y su personal. No compartas tu acceso y mantén al día los datos de tu tienda.',
    sections: {
      scope: {
        heading: 'Quién puede usar Pickbay',
        body: 'La plataforma en la que vende tu tienda ofrece esta app. Ella invita a cada encargado, y los encargados invitan a sus preparadores. Si el contrato de tu tienda con la plataforma difiere de estos términos, prevalece el contrato.',
      },
      account: {
        heading: 'Tu cuenta',
        body: 'Tu acceso es solo tuyo, y lo que hagas con un pedido queda registrado a tu nombre. El encargado es responsable de quién forma parte del equipo y debe desactivar a quien se vaya. La plataforma puede suspender una cuenta, lo que cierra todas sus sesiones.',
      },
      orders: {
        heading: 'Pedidos',
        body: 'Un pedido que no se acepta en 5 minutos se cancela automáticamente. Si aceptas un pedido, complétalo o cancélalo indicando el motivo. El cliente puede cancelar hasta que su pedido se envíe o se recoja. Si no puedes atender pedidos, pausa la tienda o márcala como cerrada.',
      },
      catalogue: {
        heading: 'Productos, precios y horario',
        body: 'Los clientes piden según los productos, precios, stock y horario que indicas, así que mantenlos correctos. Sube solo fotos que tengas derecho a usar.',
      },
      money: {
        heading: 'Ingresos y comisiones',
        body: 'Cada pedido completado suma su total final a tu cartera, menos la comisión que la plataforma cobra a tu tienda. La plataforma emite los reembolsos y los pagos, y todos aparecen en tu cartera. La app no cobra ningún pago.',
      },
      customers: {
        heading: 'Datos de los clientes',
        body: 'Usa el nombre, la dirección y las notas de un cliente solo para atender su pedido, y compártelos solo con el repartidor que lo entrega.',
      },
      availability: {
        heading: 'Conexión y avisos',
        body: 'Necesitas conexión para gestionar pedidos; sin ella, la app solo muestra sus últimos datos. En un iPhone o iPad, los avisos solo llegan con Pickbay abierto. En Android, el ahorro de batería puede retrasarlos.',
      },
      contact: {
        heading: 'Preguntas',
        body: 'Inicia sesión y elige Contactar con soporte en Ayuda. Si no puedes entrar, contacta con la plataforma que invitó a tu tienda.',
      },
    },
  },
  Privacy: {
    summary:
      'Guardamos lo necesario para gestionar los pedidos de tu tienda. No hay anuncios, analítica ni rastreo.',
    sections: {
      operator: {
        heading: 'Quién tiene tus datos',
        body: 'La plataforma en la que vende tu tienda opera el servidor de Pickbay y es responsable de los datos que contiene. La app solo envía datos a ese servidor.',
      },
      account: {
        heading: 'Tu cuenta',
        body: 'Guardamos tu nombre, correo, rol y tienda, y un hash irreversible de tu contraseña, nunca la contraseña. Cada dispositivo en el que entras tiene una sesión y un identificador para sus avisos. Para impedir que se adivinen contraseñas, contamos los intentos de acceso y las solicitudes de restablecimiento recientes por correo y dirección de red.',
      },
      store: {
        heading: 'Tu tienda y tu equipo',
        body: 'Guardamos el horario, los ajustes, los productos, sus fotos y los movimientos de la cartera, y el nombre, rol y teléfono de cada miembro del equipo. Los pedidos registran quién los aceptó, preparó, modificó y entregó, y cuándo. Un archivo de productos que importas se guarda hasta que lo confirmas, y alrededor de un día si no lo haces.',
      },
      customers: {
        heading: 'Clientes',
        body: 'Un pedido contiene el nombre de pila del cliente, sus artículos y notas y, si es a domicilio, la dirección. Pickbay nunca recibe datos bancarios ni de tarjetas.',
      },
      access: {
        heading: 'Quién ve qué',
        body: 'Los encargados solo ven su tienda. Los preparadores solo ven los pedidos que tienen asignados, sin precios ni direcciones. La plataforma ve tiendas, productos, pedidos y movimientos de la cartera, y muestra tu tienda y tus productos a sus clientes. Las fotos de los productos son públicas: cualquiera con el enlace de una foto puede verla. Tus mensajes a soporte se guardan y se envían por correo al equipo de soporte con tu nombre, correo y tienda; nadie más en tu tienda puede leerlos.',
      },
      device: {
        heading: 'En este dispositivo',
        body: 'La app guarda tu sesión en el almacenamiento seguro del dispositivo, tus preferencias y, para leerlas sin conexión, una copia de tus últimas listas con los datos de clientes y del equipo que muestran. Al cerrar sesión se borran la sesión y las listas, y queda un identificador que indica que ya usaste este dispositivo. La cámara, las fotos y los archivos solo se usan cuando eliges añadir algo, y nada sale por el menú de compartir si tú no lo compartes. La app no lee tu ubicación ni tus contactos.',
      },
      retention: {
        heading: 'Cuánto tiempo los guardamos',
        body: 'Los pedidos, con los datos de sus clientes, los movimientos de la cartera y los mensajes a soporte son registros comerciales de la tienda y no se borran automáticamente. Cuando un encargado quita a alguien del equipo, esa persona ya no puede entrar y se borran su teléfono y su correo. Su nombre se conserva, y sigue en los pedidos anteriores.',
      },
      rights: {
        heading: 'Tus opciones',
        body: 'Para ver, corregir o borrar tus datos, elige Contactar con soporte en Ayuda o contacta con la plataforma que invitó a tu tienda. Puedes desactivar las notificaciones en los ajustes del dispositivo.',
      },
    },
  },
};
