const en = {
  otherLanguage: 'Indonesia',
  partnerMarker: "The partner's position",
  minuteUnit: 'min',
  lastPosition: 'Last position at',
  reconnecting: 'Reconnecting',
  stages: {
    loading: { title: 'Loading…', message: '' },
    searching: {
      title: 'Finding a partner',
      message: 'The map appears here once a partner has accepted.',
    },
    accepted: { title: 'Partner is coming', message: 'Heading to the pickup point' },
    picked_up: { title: 'On the way', message: 'Heading to the destination' },
    ended: {
      title: 'Trip ended',
      message: 'For privacy, a link works only while its trip is in progress.',
    },
  },
};

const id: typeof en = {
  otherLanguage: 'English',
  partnerMarker: 'Posisi mitra',
  minuteUnit: 'mnt',
  lastPosition: 'Posisi terakhir pukul',
  reconnecting: 'Menyambung ulang',
  stages: {
    loading: { title: 'Memuat…', message: '' },
    searching: {
      title: 'Mencari mitra',
      message: 'Peta muncul di sini setelah ada mitra yang menerima.',
    },
    accepted: { title: 'Mitra menuju lokasi', message: 'Sedang ke titik jemput' },
    picked_up: { title: 'Dalam perjalanan', message: 'Sedang menuju tujuan' },
    ended: {
      title: 'Perjalanan berakhir',
      message: 'Demi privasi, tautan hanya aktif selama perjalanan berlangsung.',
    },
  },
};

export const TEXTS = { en, id };
export type Language = keyof typeof TEXTS;
