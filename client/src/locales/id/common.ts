import type { en } from '../en';

export const common: typeof en.common = {
  back: 'Kembali',
  close: 'Tutup',
  cancel: 'Batal',
  save: 'Simpan',
  delete: 'Hapus',
  tryAgain: 'Coba lagi',
  clearSearch: 'Hapus pencarian',
  loading: 'Memuat',
  optional: '{{label}} (opsional)',
  pinnedPoint: 'Titik di peta',
  mapCredit: '© Kontributor OpenStreetMap',
  offlineBanner: 'Kamu offline. Belum bisa pesan atau chat.',
  offlineTitle: 'Tidak ada koneksi',
  offlineMessage: 'Cek paket data atau Wi-Fi kamu. Halaman ini dimuat lagi begitu tersambung.',
  loadFailedTitle: 'Gagal memuat',
  discard: {
    title: 'Buang perubahan?',
    message: 'Yang kamu ketik belum tersimpan.',
    confirm: 'Buang',
    cancel: 'Lanjut mengisi',
  },
  fieldErrors: {
    required: 'Wajib diisi',
    too_long: 'Terlalu panjang. Persingkat sedikit, ya.',
    invalid_characters: 'Ada karakter yang tidak bisa disimpan. Coba ketik ulang.',
    invalid_phone: 'Masukkan nomor HP Indonesia, misalnya 0812-3456-7890',
  },
};
