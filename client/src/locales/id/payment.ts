import type { en } from '../en';

export const payment: typeof en.payment = {
  title: 'Bayar pakai QRIS',
  expiresIn: 'Sisa {{time}}',
  qrLabel: 'Kode pembayaran QRIS',
  waiting: 'Menunggu pembayaranmu',
  steps: {
    save: 'Simpan QR ke HP kamu',
    upload: 'Unggah di m-banking atau e-wallet',
    return: 'Kembali ke sini, kami carikan mitra',
  },
  saveQr: 'Simpan QR',
  savedTitle: 'Sekarang buka m-banking atau e-wallet',
  savedMessage: 'Pilih QRIS, lalu unggah gambar tadi. Pesananmu tetap menunggu di sini.',
  saveFailed: 'QR gagal disimpan. Screenshot layar ini saja, ya.',
  paidTitle: 'Pembayaran diterima',
  paidMessage: 'Terima kasih. Kami carikan mitra sekarang.',
  expiredTitle: 'QR sudah kedaluwarsa',
  expiredMessage: 'Jangan dibayar lagi, ya. Kalau telanjur bayar, danamu kami kembalikan.',
};
