export const completion = {
  arrived: "You've arrived",
  delivered: 'Delivered',
  childArrived: '{{name}} has arrived',
  cashDue: 'Pay {{name}} exactly {{amount, nowrap}}. Nothing extra.',
  question: 'How did {{name}} do?',
  comment: 'Comment',
  commentPlaceholder: 'What went well, or could be better?',
  sendRating: 'Send rating',
  rateLater: 'Rate later',
  rated: 'Thanks for your rating',
};
