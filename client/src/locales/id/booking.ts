import type { en } from '../en';

export const booking: typeof en.booking = {
  calculating: 'Menghitung tarif',
  locked: 'Dikunci {{time}}',
  payMethod: 'Cara bayar',
  onlyPayMethod: 'Area ini khusus nontunai',
  book: { ride: 'Pesan ojek', delivery: 'Pesan kurir', school: 'Pesan antar-jemput' },
  sameTotal: 'Dihitung ulang, tarifnya tetap sama.',
  changedTotal: 'Tarif berubah dari {{previousTotal, nowrap}} jadi {{total, nowrap}}',
  changedTotalReason: 'Tarif lama hanya dikunci 10 menit.',
  acceptTotal: 'Setujui tarif baru',
  movePin: 'Pindahkan pin',
  failures: {
    routing: 'Tarif dihitung dari rute jalan sebenarnya, jadi rutenya harus ketemu dulu.',
    offline: 'Tarif dihitung begitu kamu tersambung lagi.',
    outsideArea: {
      pickup: 'Titik jemputmu di luar area layanan kami.',
      dropoff: 'Tujuanmu di luar area layanan kami.',
    },
    noRoad: {
      pickup: 'Titik jemputmu lebih dari {{distance}} dari jalan yang bisa dilewati motor.',
      dropoff: 'Tujuanmu lebih dari {{distance}} dari jalan yang bisa dilewati motor.',
    },
    tooLong: 'Rutenya {{distance}}. Dari area ini paling jauh {{limit}}.',
    tooShort: 'Titik jemput dan tujuan hampir di tempat yang sama.',
  },
  delivery: {
    add: 'Isi detail kiriman',
    addHint: 'Jenis barang dan penerimanya',
    title: 'Mau kirim apa?',
    recipientName: 'Nama penerima',
    recipientPhone: 'Nomor HP penerima',
    note: 'Catatan barang',
    notePlaceholder: 'Misalnya: kue, jangan dimiringkan',
    save: 'Simpan detail',
  },
};
