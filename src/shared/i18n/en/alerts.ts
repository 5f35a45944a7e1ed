export const alerts = {
  title: 'Order alerts',
  channels: { orders: 'Orders', connection: 'Connection status' },
  backgroundService: {
    live: 'Listening for orders',
    offline: 'Offline: orders can’t reach this device',
  },
  permissionBanner: 'New orders will only appear while the app is open.',
  batteryBanner: 'Battery saving can delay new orders.',
  turnOn: 'Turn on',
  foregroundBanner: 'Keep Pickbay on screen to hear new orders.',
  fix: 'Fix',
  why: 'Why?',
  view: 'View',
  dismiss: 'Dismiss',
  pending: {
    heading_one: 'New order',
    heading_other: '{{count}} new orders',
    accept: 'Accept order {{number}}',
  },
  messages: {
    new_order: {
      title: 'New order #{{number}}',
      body: 'Accept it within 5 minutes.',
    },
    order_auto_accepted: {
      title: 'New order #{{number}}, accepted for you',
      body: 'Open it to see what to prepare.',
    },
    customer_cancelled: {
      title: 'Order #{{number}} was cancelled',
      body: 'The customer cancelled it. Don’t send it out.',
    },
    item_unavailable: {
      title: 'Item missing in order #{{number}}',
      body: 'Your picker couldn’t find an item.',
    },
    store_auto_paused: {
      title: 'Your store was paused',
      body: 'Three orders in a row were missed. Resume when you’re ready.',
    },
    order_assigned: {
      title: 'Order #{{number}} is yours',
      body: 'Open it to start picking.',
    },
    order_reassigned: {
      title: 'Order #{{number}} was reassigned',
      body: 'Someone else is picking it now.',
    },
    order_cancelled: {
      title: 'Order #{{number}} was cancelled',
      body: 'Stop picking and put the items back.',
    },
  },
  sound: {
    heading: 'Alert sound',
    retailer: 'Rings until every new order is answered',
    picker: 'Plays when your orders change',
    hint: 'It plays even in silent mode. Turn the volume up so you hear it across the store.',
    test: 'Play test sound',
    playing: 'Playing the alert sound',
    failed: 'The sound couldn’t be played. Restart the app and try again.',
  },
  device: 'This device',
  notifications: {
    granted: {
      title: 'Notifications are on',
      hint: 'Change this in your device’s settings.',
    },
    denied: {
      title: 'Notifications are off',
      hint: 'Turn them on in your device’s settings.',
    },
  },
  keepAwake: {
    title: 'Keep the screen on',
    retailer: 'While the store is open. Keep the device plugged in.',
    picker: 'While Pickbay is open. This uses more battery.',
  },
  battery: {
    optimized: {
      title: 'Battery saving is on',
      hint: 'Open the list, choose All apps, then Pickbay, then “Don’t optimise”.',
    },
    exempt: {
      title: 'Battery saving is off',
      hint: 'Pickbay stays connected with the screen off.',
    },
  },
  background: {
    supported: {
      title: 'With the screen off',
      body: 'Alerts keep coming while “Listening for orders” shows in your notifications. They stop if you swipe Pickbay away or restart the device, until you open it again.',
    },
    unsupported: {
      title: 'Keep Pickbay on screen',
      body: 'iPhone and iPad pause Pickbay when you lock the screen or switch apps, so no alert can reach you then. Pickbay catches up as soon as you come back.',
    },
  },
};
