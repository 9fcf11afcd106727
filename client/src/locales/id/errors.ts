import {
  MAX_ACTIVE_ORDERS,
  MAX_CHILDREN,
  MAX_EMERGENCY_CONTACTS,
  MAX_SAVED_ADDRESSES,
} from '@jekpas/contracts';

import type { en } from '../en';

const UNEXPECTED_ERROR = 'Ada gangguan di sistem kami. Coba lagi, ya.';

export const errors: typeof en.errors = {
  network_error: 'Tidak ada koneksi. Cek internetmu, lalu coba lagi.',
  invalid_request: 'Ada isian yang belum benar. Periksa dulu, lalu coba lagi.',
  payload_too_large: 'Terlalu panjang untuk dikirim. Persingkat sedikit, ya.',
  unauthorized: 'Kamu sudah keluar dari akun. Silakan masuk lagi.',
  not_found: 'Data ini sudah tidak ada.',
  rate_limited: 'Terlalu sering mencoba. Tunggu dulu, lalu coba lagi.',
  server_busy: 'Sedang ramai sekali. Coba sebentar lagi, ya.',
  internal_error: UNEXPECTED_ERROR,

  code_resend_too_soon: 'Kode baru saja dikirim. Tunggu sebentar sebelum minta lagi.',
  code_incorrect: 'Kode salah.',
  code_expired: 'Kode ini sudah kedaluwarsa. Minta kode baru, ya.',
  phone_locked: 'Terlalu sering salah kode',
  sms_failed: 'SMS gagal dikirim. Coba lagi, ya.',

  outside_service_area: 'Jekpas belum melayani area ini',
  no_road_nearby: 'Tidak ada jalan di dekat titik ini',
  route_too_long: 'Jaraknya terlalu jauh',
  route_too_short: 'Kedua titik terlalu dekat',
  routing_failed: 'Rute gagal dihitung, coba lagi',

  quote_not_found: 'Tarif ini sudah tidak berlaku. Cek tarif yang baru, ya.',
  quote_expired: 'Masa berlaku tarif habis. Cek tarif yang baru, ya.',
  cash_not_allowed: 'Area ini tidak menerima tunai. Bayar pakai QRIS, ya.',
  active_order_limit: `Maksimal ${MAX_ACTIVE_ORDERS} pesanan sekaligus. Pesan lagi setelah ada yang selesai.`,
  school_mismatch: 'Perjalanan ini tidak sesuai dengan sekolah anakmu. Pesan dari Beranda, ya.',
  invalid_order_status: 'Status pesanan baru saja berubah, jadi ini sudah tidak bisa dilakukan.',
  qris_unavailable: 'QRIS sedang gangguan. Coba lagi, ya.',
  already_rated: 'Pesanan ini sudah kamu nilai.',
  rating_window_closed: 'Penilaian hanya bisa diberikan dalam 7 hari.',
  thread_closed: 'Chat ini sudah berakhir.',

  address_limit: `Maksimal ${MAX_SAVED_ADDRESSES} alamat tersimpan. Hapus salah satu untuk menambah.`,
  emergency_contact_limit: `Maksimal ${MAX_EMERGENCY_CONTACTS} kontak darurat. Hapus salah satu untuk menambah.`,
  emergency_contact_duplicate: 'Nomor ini sudah ada di kontak daruratmu.',
  child_limit: `Maksimal ${MAX_CHILDREN} anak yang bisa didaftarkan.`,
  active_order_exists: 'Masih ada pesanan yang berjalan. Coba lagi setelah selesai.',

  proof_photo_required: UNEXPECTED_ERROR,
  invalid_image: UNEXPECTED_ERROR,
  partner_busy: UNEXPECTED_ERROR,
};
