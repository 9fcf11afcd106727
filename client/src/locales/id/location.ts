import type { en } from '../en';

export const location: typeof en.location = {
  title: 'Biar mudah dijemput',
  message: 'Izinkan lokasi agar Jekpas tahu posisimu.',
  reasons: {
    pickup: 'Titik jemput terisi otomatis',
    search: 'Tempat terdekat muncul paling atas',
    sos: 'SOS mengirim posisimu ke tim kami, dan terus diperbarui selama perjalanan',
  },
  allow: 'Izinkan lokasi',
  skip: 'Nanti saja',
  banner: {
    message: 'Cari tempat atau geser pin untuk titik jemput.',
    undetermined: { title: 'Lokasi belum diizinkan', action: 'Izinkan lokasi' },
    denied: { title: 'Akses lokasi mati', action: 'Buka setelan' },
    disabled: { title: 'GPS mati', action: 'Nyalakan GPS' },
  },
};
