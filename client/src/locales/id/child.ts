import type { en } from '../en';

export const child: typeof en.child = {
  listTitle: 'Anak',
  add: 'Tambah anak',
  edit: 'Ubah data anak',
  emptyTitle: 'Belum ada anak',
  introduction:
    'Daftarkan anak sekali saja, lalu pesan antar-jemput sekolah langsung dari Beranda.',
  nickname: 'Nama panggilan',
  grade: 'Kelas',
  gradePlaceholder: 'Misalnya: 4B',
  gradeValue: 'Kelas {{grade}}',
  studentId: 'Nomor induk siswa',
  studentIdPlaceholder: 'NIS atau NISN',
  chooseSchool: 'Pilih sekolah',
  schoolRequired: 'Pilih sekolahnya dari daftar',
  searchSchool: 'Cari nama sekolah',
  searchTitle: 'Sekolahnya di mana?',
  searchMessage: 'Ketik namanya. Singkatan seperti "SDN 4" juga bisa.',
  noSchoolsTitle: 'Sekolah tidak ditemukan',
  noSchoolsMessage:
    'Coba kata yang lebih singkat. Kalau tetap tidak ada, kabari kami lewat Kirim masukan.',
  depart: 'Berangkat',
  return: 'Pulang',
  chatWithSchool: 'Chat dengan sekolah {{name}}',
  deleteMessage:
    'Data anak dan chat dengan sekolahnya akan dihapus. Pesanan lama tetap ada di Aktivitas.',
};
