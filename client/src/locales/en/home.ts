export const home = {
  greetings: {
    morning: 'Good morning',
    midday: 'Good day',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  title: 'Where to today?',
  minimumFare: 'From {{amount, nowrap}}',
  childCount_one: '{{count}} child',
  childCount_other: '{{count}} children',
  activeOrders_one: 'Active order',
  activeOrders_other: 'Active orders',
  loadFailed: "We couldn't update your active orders and children.",
  frequentTrips: 'Frequent trips',
  noFrequentTrips: 'Trips you take twice will appear here.',
  fromPlace: 'From {{place}}',
  tip: {
    title: 'Book faster next time',
    message: 'Save your home and other addresses, then pick them with one tap.',
  },
};
