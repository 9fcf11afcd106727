export const account = {
  usage: '{{used}} of {{limit}}',
  language: 'Language',
  mapCredit: 'Places and routes © OpenStreetMap contributors (ODbL)',
  name: {
    title: 'Edit name',
    add: 'Add your name',
    label: 'Your name',
    saved: 'Name saved',
    privacy: 'Partners see only your first name, and never your number.',
  },
  addresses: {
    title: 'Saved addresses',
    add: 'Add an address',
    emptyTitle: 'No saved addresses',
    deleteMessage: 'It will no longer be offered when you book.',
  },
  contacts: {
    title: 'Emergency contacts',
    add: 'Add a contact',
    edit: 'Edit contact',
    emptyTitle: 'Who should we call?',
    purpose:
      'The Jekpas team may call your emergency contacts if you send an SOS. Partners never see them.',
    name: 'Name',
    relation: 'Relation',
    commonRelations: ['Spouse', 'Parent', 'Sibling', 'Friend'],
    deleteMessage: "We won't call them if you send an SOS.",
  },
  feedback: {
    title: 'Send feedback',
    label: 'Your feedback',
    placeholder: 'A problem, an idea, a missing place…',
    attachedInfo: 'Your app version and phone model are sent along, to help us find problems.',
    send: 'Send',
    sentTitle: 'Thank you',
    sentMessage: 'Your feedback has reached the Jekpas team.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your orders and addresses stay in your account. Sign in again with your number.',
    confirm: 'Yes, sign out',
  },
  deletion: {
    title: 'Delete account',
    introduction: 'Here is what happens when you delete your Jekpas account.',
    erased: {
      title: 'Erased for good',
      message:
        'Your name, number, addresses, emergency contacts, children, chats, routes and photos.',
    },
    kept: {
      title: 'Kept without your identity',
      message: 'The amount, distance and time of each order, for our accounts.',
    },
    refunds: {
      title: 'Refunds still arrive',
      message: 'A refund that is on its way will be completed.',
    },
    action: 'Delete my account',
    question: 'Delete your account?',
    warning: "This can't be undone.",
    confirm: 'Yes, delete it',
    deleted: 'Your account has been deleted',
  },
};
