import type { en } from '../en';

export const signIn: typeof en.signIn = {
  tagline: 'Ojek dekat rumah, harganya pas.',
  phoneTitle: 'Masukkan nomor HP kamu',
  phoneHint: 'Kami kirim kode 6 digit lewat SMS.',
  phoneLabel: 'Nomor HP',
  sendCode: 'Kirim kode',
  codeTitle: 'Masukkan kode',
  codeSentTo: 'Kode 6 digit dikirim lewat SMS ke',
  codeLabel: 'Digit kode',
  codeWarning: 'Jangan berikan kode ini ke siapa pun. Jekpas dan mitra tidak pernah memintanya.',
  verifying: 'Memeriksa kode',
  wrongCode_one: 'Kode salah. Sisa {{count}} kali percobaan.',
  wrongCode_other: 'Kode salah. Sisa {{count}} kali percobaan.',
  resendIn: 'Kirim ulang kode dalam {{time}}',
  resend: 'Kirim ulang kode',
  codeResent: 'Kode baru sedang dikirim',
  lockedFor: 'Demi keamanan, nomor ini dikunci. Coba lagi dalam {{time}}.',
};
