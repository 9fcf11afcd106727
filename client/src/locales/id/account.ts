import type { en } from '../en';

export const account: typeof en.account = {
  usage: '{{used}} dari {{limit}}',
  language: 'Bahasa',
  mapCredit: 'Tempat dan rute © kontributor OpenStreetMap (ODbL)',
  name: {
    title: 'Ubah nama',
    add: 'Isi nama kamu',
    label: 'Nama kamu',
    saved: 'Nama tersimpan',
    privacy: 'Mitra hanya melihat nama depanmu, tidak pernah nomor HP kamu.',
  },
  addresses: {
    title: 'Alamat tersimpan',
    add: 'Tambah alamat',
    emptyTitle: 'Belum ada alamat',
    deleteMessage: 'Alamat ini tidak muncul lagi saat kamu memesan.',
  },
  contacts: {
    title: 'Kontak darurat',
    add: 'Tambah kontak',
    edit: 'Ubah kontak',
    emptyTitle: 'Siapa yang perlu kami hubungi?',
    purpose:
      'Tim Jekpas bisa menghubungi kontak darurat saat kamu mengirim SOS. Mitra tidak bisa melihatnya.',
    name: 'Nama',
    relation: 'Hubungan',
    commonRelations: ['Suami', 'Istri', 'Orang tua', 'Saudara', 'Teman'],
    deleteMessage: 'Kami tidak akan menghubunginya saat kamu mengirim SOS.',
  },
  feedback: {
    title: 'Kirim masukan',
    label: 'Masukan kamu',
    placeholder: 'Kendala, ide, tempat yang belum ada…',
    attachedInfo: 'Versi aplikasi dan tipe HP ikut terkirim agar kendalanya mudah kami cari.',
    send: 'Kirim',
    sentTitle: 'Terima kasih',
    sentMessage: 'Masukanmu sudah sampai ke tim Jekpas.',
  },
  signOut: {
    action: 'Keluar',
    title: 'Keluar dari akun?',
    message: 'Pesanan dan alamatmu tetap tersimpan. Masuk lagi kapan saja dengan nomor HP kamu.',
    confirm: 'Ya, keluar',
  },
  deletion: {
    title: 'Hapus akun',
    introduction: 'Ini yang terjadi kalau akun Jekpas kamu dihapus.',
    erased: {
      title: 'Dihapus permanen',
      message: 'Nama, nomor HP, alamat, kontak darurat, data anak, chat, rute, dan foto.',
    },
    kept: {
      title: 'Disimpan tanpa identitas',
      message: 'Nominal, jarak, dan waktu tiap pesanan, untuk pembukuan kami.',
    },
    refunds: {
      title: 'Pengembalian dana tetap jalan',
      message: 'Dana yang sedang diproses tetap kami kembalikan.',
    },
    action: 'Hapus akun saya',
    question: 'Yakin hapus akun?',
    warning: 'Akun yang dihapus tidak bisa dikembalikan.',
    confirm: 'Ya, hapus',
    deleted: 'Akun kamu sudah dihapus',
  },
};
