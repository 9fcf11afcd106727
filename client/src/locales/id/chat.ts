import type { en } from '../en';

export const chat: typeof en.chat = {
  title: 'Chat',
  unread: 'Chat, {{count}} belum dibaca',
  numbersHidden: 'Nomor HP dirahasiakan',
  aboutChild: 'Tentang {{name}}',
  you: 'Kamu',
  placeholder: 'Tulis pesan',
  send: 'Kirim pesan',
  sending: 'Mengirim',
  failed: 'Gagal terkirim',
  resend: 'Kirim ulang',
  disconnected: 'Menyambung ulang. Pesan bisa dikirim setelah tersambung.',
  emptyTitle: 'Belum ada pesan',
  partner: {
    emptyMessage: 'Beri tahu mitra posisimu. Nomor HP kalian sama-sama tidak terlihat.',
    ended: 'Chat ditutup karena pesanan sudah berakhir.',
    quickReplies: [
      'Saya sudah di titik jemput',
      'Tunggu sebentar, ya',
      'Sudah sampai mana?',
      'Terima kasih',
    ],
  },
  school: {
    emptyMessage: 'Kabari sekolah soal anakmu. Nomor HP kamu tetap rahasia.',
    ended: 'Chat dengan sekolah ini sudah ditutup.',
    quickReplies: [
      'Apakah {{name}} sudah sampai?',
      '{{name}} agak terlambat hari ini',
      'Hari ini pulang jam berapa?',
    ],
  },
};
