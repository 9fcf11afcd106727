import type { en } from '../en';

export const activity: typeof en.activity = {
  all: 'Semua',
  today: 'Hari ini',
  yesterday: 'Kemarin',
  emptyTitle: 'Belum ada pesanan',
  emptyMessage: 'Ojek, kiriman, dan antar-jemput sekolah akan tercatat di sini beserta tarifnya.',
  startBooking: 'Pesan sekarang',
  emptyFilter: {
    ride: 'Belum pernah pesan ojek',
    delivery: 'Belum ada kiriman',
    school: 'Belum ada antar-jemput',
  },
  emptyFilterMessage: 'Tidak ada pesanan yang cocok dengan filter ini.',
  showAll: 'Lihat semua',
  cached: 'Terakhir diperbarui {{time}}',
  detail: {
    fare: 'Rincian tarif',
    partner: 'Mitra',
    rate: 'Beri penilaian',
    history: 'Riwayat status',
  },
};
