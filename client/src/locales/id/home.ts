import type { en } from '../en';

export const home: typeof en.home = {
  greetings: {
    morning: 'Selamat pagi',
    midday: 'Selamat siang',
    afternoon: 'Selamat sore',
    evening: 'Selamat malam',
  },
  title: 'Mau ke mana?',
  minimumFare: 'Mulai {{amount, nowrap}}',
  childCount_one: '{{count}} anak',
  childCount_other: '{{count}} anak',
  activeOrders_one: 'Pesanan aktif',
  activeOrders_other: 'Pesanan aktif',
  loadFailed: 'Pesanan aktif dan data anak gagal diperbarui.',
  frequentTrips: 'Rute langganan',
  noFrequentTrips: 'Rute yang kamu pakai dua kali muncul di sini.',
  fromPlace: 'Dari {{place}}',
  tip: {
    title: 'Pesan lebih cepat',
    message: 'Simpan alamat rumah dan tempat lain, nanti tinggal sekali ketuk.',
  },
};
