export const location = {
  title: 'Let your partner find you',
  message: 'Allow location so Jekpas knows where you are.',
  reasons: {
    pickup: 'Your pickup point is filled in for you',
    search: 'Nearby places come first when you search',
    sos: 'SOS sends your position to our team, and it stays current during your ride',
  },
  allow: 'Allow location',
  skip: 'Not now',
  banner: {
    message: 'Set your pickup by searching or moving the pin.',
    undetermined: { title: 'Location is not shared', action: 'Allow location' },
    denied: { title: 'Location access is off', action: 'Open settings' },
    disabled: { title: 'GPS is off', action: 'Turn on GPS' },
  },
};
