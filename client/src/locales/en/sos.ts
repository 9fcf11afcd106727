export const sos = {
  buttonHint: 'Opens emergency help',
  send: 'Send SOS alert',
  hold: 'Hold 3 seconds',
  keepHolding: 'Keep holding',
  idle: {
    title: 'Need help?',
    message: 'Hold for 3 seconds to send your position and this trip to the Jekpas team.',
  },
  sending: { title: 'Sending your alert', message: "If you're in danger, don't wait. Call now." },
  queued: {
    title: 'Alert not sent yet',
    message: "We can't reach Jekpas. Your alert is saved and we keep trying. Call for help now.",
  },
  sent: {
    title: 'Alert sent',
    message: "The Jekpas team has your position and this trip. If you're in danger, call as well.",
  },
  call: {
    national: 'Call {{number}} emergency',
    police: 'Police {{number}}',
    ambulance: 'Ambulance {{number}}',
  },
};
