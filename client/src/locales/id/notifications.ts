import type { en } from '../en';

export const notifications: typeof en.notifications = {
  channels: { order: 'Status pesanan', thread: 'Pesan chat' },
  messageFrom: { partner: 'Pesan dari mitra', school: 'Pesan dari sekolah' },
  tracking: { title: 'Perjalanan berlangsung', body: 'Jekpas menyiapkan posisimu untuk SOS.' },
  order: {
    searching: { title: 'Pembayaran diterima', body: 'Kami sedang mencarikan mitra.' },
    accepted: { title: 'Dapat mitra', body: 'Mitra sedang menuju titik jemput.' },
    picked_up: { title: 'Dalam perjalanan', body: 'Pantau perjalanannya di peta.' },
    completed: { title: 'Pesanan selesai', body: 'Lihat rinciannya dan beri nilai untuk mitra.' },
    cancelled: { title: 'Pesanan dibatalkan', body: 'Ketuk untuk melihat detailnya.' },
    no_partner: { title: 'Belum dapat mitra', body: 'Ketuk untuk mencoba lagi.' },
    refunded: {
      title: 'Dana dikembalikan',
      body: 'Dana sudah kembali ke rekening atau e-wallet kamu.',
    },
  },
};
