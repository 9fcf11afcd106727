import type { en } from '../en';

export const completion: typeof en.completion = {
  arrived: 'Sudah sampai',
  delivered: 'Kiriman sampai',
  childArrived: '{{name}} sudah sampai',
  cashDue: 'Bayar pas {{amount, nowrap}} ke {{name}}, tanpa tambahan.',
  question: 'Bagaimana layanan {{name}}?',
  comment: 'Komentar',
  commentPlaceholder: 'Apa yang bagus, atau perlu diperbaiki?',
  sendRating: 'Kirim penilaian',
  rateLater: 'Nilai nanti',
  rated: 'Terima kasih atas penilaianmu',
};
