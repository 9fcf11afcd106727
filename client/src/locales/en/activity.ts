export const activity = {
  all: 'All',
  today: 'Today',
  yesterday: 'Yesterday',
  emptyTitle: 'No orders yet',
  emptyMessage: 'Your rides, deliveries and school trips will be listed here with their fares.',
  startBooking: 'Book a trip',
  emptyFilter: {
    ride: 'No rides yet',
    delivery: 'No deliveries yet',
    school: 'No school trips yet',
  },
  emptyFilterMessage: 'None of your orders match this filter.',
  showAll: 'Show all orders',
  cached: 'Last updated {{time}}',
  detail: { fare: 'Fare', partner: 'Partner', rate: 'Rate this order', history: 'Status history' },
};
