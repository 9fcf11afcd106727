export const payment = {
  title: 'Pay with QRIS',
  expiresIn: 'Expires in {{time}}',
  qrLabel: 'QRIS payment code',
  waiting: 'Waiting for your payment',
  steps: {
    save: 'Save the QR to your phone',
    upload: 'Upload it in your bank or wallet app',
    return: 'Come back here; we find your partner',
  },
  saveQr: 'Save QR',
  savedTitle: 'Next, open your bank or wallet app',
  savedMessage: 'Choose QRIS and pick the saved image. Your order waits here.',
  saveFailed: "We couldn't save the QR. Take a screenshot instead.",
  paidTitle: 'Payment received',
  paidMessage: "Thank you. We're finding your partner now.",
  expiredTitle: 'This QR has expired',
  expiredMessage: "Please don't pay it now. If you paid at the last moment, we'll refund you.",
};
