import type { en } from '../en';

export const trip: typeof en.trip = {
  recenter: 'Pusatkan peta',
  partnerMarker: 'Posisi mitra',
  awaitingPayment: 'Mitra dicarikan begitu kamu membayar.',
  searching: {
    ride: 'Kami hubungi mitra di dekat titik jemput.',
    delivery: 'Kami hubungi mitra di dekat barangmu.',
    school: 'Kami hubungi mitra di dekat anakmu.',
  },
  timeLeft: 'Sisa {{time}}',
  headingTo: 'ke {{place}}',
  takingChild: 'Mengantar {{name}} ke {{place}}',
  arrivalTime: 'tiba {{time}}',
  reconnecting: 'Menyambung ulang',
  weakSignal: 'Sinyal mitra lemah',
  lastPosition: 'Posisi terakhir {{time}}',
  shareLink: 'Bagikan',
  shareMessage: 'Pantau perjalanan Jekpas-ku di sini:',
  cancel: {
    button: 'Batalkan',
    title: 'Batalkan pesanan ini?',
    message: {
      qris: '{{amount, nowrap}} kami kembalikan ke rekening atau e-wallet kamu.',
      cash: 'Kamu tidak perlu membayar {{amount, nowrap}}.',
    },
    confirm: 'Ya, batalkan',
    keep: 'Tidak jadi',
  },
  ended: {
    noPartner: { title: 'Belum dapat mitra', message: 'Mitra di sekitarmu sedang sibuk semua.' },
    cancelled: { title: 'Pesanan dibatalkan', message: 'Mitra tidak jadi datang.' },
    paymentLapsed: {
      title: 'Pesanan dibatalkan',
      message: 'Pembayaran tidak masuk sampai batas waktu.',
    },
  },
  refund: {
    notCharged: 'Kamu tidak dikenai biaya.',
    refundPending: 'Dana {{amount, nowrap}} sedang kami kembalikan.',
    refunded: 'Dana {{amount, nowrap}} sudah kami kembalikan.',
  },
};
