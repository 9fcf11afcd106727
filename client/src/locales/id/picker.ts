import type { en } from '../en';

export const picker: typeof en.picker = {
  pickup: { title: 'Atur titik jemput', pin: 'Jemput di sini', confirm: 'Pilih titik jemput ini' },
  dropoff: { title: 'Atur tujuan', pin: 'Antar ke sini', confirm: 'Pilih tujuan ini' },
  address: { title: 'Tandai alamatnya', pin: 'Di sini', confirm: 'Lanjut' },
  mapLabel: 'Peta. Geser untuk memindahkan pin.',
  searchPlaceholder: 'Cari tempat atau jalan',
  unset: 'Cari tempat atau geser petanya',
  noteLabel: 'Patokan untuk mitra',
  notePlaceholder: 'Misalnya: pagar hijau, samping masjid',
  outsideArea: 'Geser pin ke area layanan kami.',
  showArea: 'Lihat area layanan terdekat',
  useMyLocation: 'Pakai lokasi saya',
  positionUnknown: 'GPS belum menemukan lokasimu. Coba lagi atau geser pin.',
  chooseOnMap: 'Pilih lewat peta',
  nearby: 'Di sekitar sini',
  noResultsTitle: 'Tempat tidak ditemukan',
  noResultsMessage: 'Coba nama jalan atau tempat terkenal di dekatnya, lalu geser pin.',
  save: {
    title: 'Simpan alamat',
    nameLabel: 'Nama alamat',
    namePlaceholder: 'Misalnya: Rumah Nenek',
    home: 'Rumah',
    office: 'Kantor',
    saved: 'Alamat tersimpan',
  },
};
