export const trip = {
  recenter: 'Recenter the map',
  partnerMarker: "Your partner's position",
  awaitingPayment: "We'll find your partner as soon as you've paid.",
  searching: {
    ride: "We're asking partners near your pickup.",
    delivery: "We're asking partners near your item.",
    school: "We're asking partners near your child.",
  },
  timeLeft: '{{time}} left',
  headingTo: 'to {{place}}',
  takingChild: 'Taking {{name}} to {{place}}',
  arrivalTime: 'at {{time}}',
  reconnecting: 'Reconnecting',
  weakSignal: "Your partner's signal is weak",
  lastPosition: 'Last position at {{time}}',
  shareLink: 'Share link',
  shareMessage: 'Follow my Jekpas trip live:',
  cancel: {
    button: 'Cancel order',
    title: 'Cancel this order?',
    message: {
      qris: "We'll refund {{amount, nowrap}} to the account you paid from.",
      cash: "You won't be charged the {{amount, nowrap}}.",
    },
    confirm: 'Yes, cancel',
    keep: 'Keep order',
  },
  ended: {
    noPartner: { title: 'No partner available', message: 'Nobody nearby could take this order.' },
    cancelled: { title: 'Order cancelled', message: 'No partner is coming.' },
    paymentLapsed: { title: 'Order cancelled', message: "The payment didn't arrive in time." },
  },
  refund: {
    notCharged: "You haven't been charged.",
    refundPending: "We're returning your {{amount, nowrap}}.",
    refunded: "We've returned your {{amount, nowrap}}.",
  },
};
