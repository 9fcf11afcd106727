export const chat = {
  title: 'Chat',
  unread: 'Chat, {{count}} unread',
  numbersHidden: 'Phone numbers stay hidden',
  aboutChild: 'About {{name}}',
  you: 'You',
  placeholder: 'Write a message',
  send: 'Send message',
  sending: 'Sending',
  failed: 'Not sent',
  resend: 'Send again',
  disconnected: "Reconnecting. You can send messages when it's back.",
  emptyTitle: 'No messages yet',
  partner: {
    emptyMessage: 'Tell your partner where to find you. Neither of you sees a phone number.',
    ended: 'This chat ended with the order.',
    quickReplies: [
      "I'm at the pickup point",
      'Please wait a moment',
      'Where are you now?',
      'Thank you',
    ],
  },
  school: {
    emptyMessage: 'Message the school about your child. Your number stays hidden.',
    ended: "This school's chat is closed.",
    quickReplies: [
      'Has {{name}} arrived?',
      '{{name}} will be a little late',
      'What time does class end?',
    ],
  },
};
