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
  newOrders: 'New orders',
  seeAll: 'See all',
};

export const dashboardErrors = {};
