export const notifications = {
  channels: { order: 'Order updates', thread: 'Chat messages' },
  messageFrom: { partner: 'Message from your partner', school: 'Message from the school' },
  tracking: { title: 'Ride in progress', body: 'Jekpas keeps your position ready for SOS.' },
  order: {
    searching: { title: 'Payment received', body: "We're finding your partner." },
    accepted: { title: 'Partner found', body: 'Your partner is heading to the pickup.' },
    picked_up: { title: 'On the way', body: 'Follow the trip on the map.' },
    completed: { title: 'Order completed', body: 'See the receipt and rate your partner.' },
    cancelled: { title: 'Order cancelled', body: 'Tap to see the details.' },
    no_partner: { title: 'No partner available', body: 'Tap to try again.' },
    refunded: {
      title: 'Payment refunded',
      body: 'The money is back in the account you paid from.',
    },
  },
};
