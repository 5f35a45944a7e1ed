export const dashboard = {
  earningsToday: 'Today’s earnings',
  counts: {
    pending: 'Pending',
    preparing: 'Preparing',
    packed: 'Packed',
    dispatched: 'Dispatched',
    cancelled: 'Cancelled',
  },
  status: {
    open: 'Open',
    busy: 'Busy +{{minutes}} min',
    paused: 'Paused',
    closed: 'Closed',
  },
  addProduct: 'Add product',
  durations: {
    quarterHour: '15 min',
    halfHour: '30 min',
    oneHour: '1 hour',
    twoHours: '2 hours',
    untilResumed: 'Until I resume',
    untilEnded: 'Until I end it',
  },
  pause: {
    action: 'Pause orders',
    resume: 'Resume orders',
    title: 'Pause new orders',
    hint: 'Customers won’t see your store. Orders you already have carry on.',
    started: 'New orders are paused',
    ended: 'Pause ended',
  },
  busy: {
    title: 'Busy mode',
    on: 'Busy mode on',
    hint: 'Keep taking orders, with more time to prepare them. Customers now see {{minutes}} min.',
    duration: 'For how long?',
    extraTime: 'Start with extra time',
    addMinutes: '+{{minutes}} min',
    end: 'End busy mode',
    started: 'Busy mode is on. Customers see {{minutes}} min',
    ended: 'Busy mode ended',
  },
  setup: {
    progress: '{{doneCount}} of {{stepCount}} done',
    title: 'Get ready for your first order',
    remaining: 'Finish setting up',
    hasHours: { title: 'Set hours', hint: 'When customers can order' },
    hasProducts: {
      title: 'Add products',
      hint: 'One at a time, or import a file',
    },
    hasPicker: { title: 'Add a picker', hint: 'They get an invite by email' },
  },
  newOrders: 'New orders',
  seeAll: 'See all',
};

export const dashboardErrors = {};
