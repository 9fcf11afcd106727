import type { en } from '../en';

export const sos: typeof en.sos = {
  buttonHint: 'Membuka bantuan darurat',
  send: 'Kirim SOS',
  hold: 'Tahan 3 detik',
  keepHolding: 'Tahan terus',
  idle: {
    title: 'Butuh bantuan?',
    message: 'Tahan 3 detik untuk mengirim posisi dan data perjalananmu ke tim Jekpas.',
  },
  sending: {
    title: 'Mengirim SOS',
    message: 'Kalau dalam bahaya, jangan menunggu. Telepon sekarang.',
  },
  queued: {
    title: 'SOS belum terkirim',
    message:
      'Belum tersambung ke Jekpas. SOS kamu tersimpan dan terus dicoba. Telepon bantuan sekarang.',
  },
  sent: {
    title: 'SOS terkirim',
    message:
      'Tim Jekpas sudah menerima posisi dan data perjalananmu. Kalau dalam bahaya, telepon juga.',
  },
  call: {
    national: 'Telepon darurat {{number}}',
    police: 'Polisi {{number}}',
    ambulance: 'Ambulans {{number}}',
  },
};
