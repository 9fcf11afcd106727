import type { Message } from '@jekpas/contracts';

const REPLY_DELAY_MS = 2000;

/** The first rule whose pattern matches gives the reply. */
type ReplyRule = [pattern: RegExp, reply: string];

const THANKS_PATTERN = /terima ?kasih|makasih|thank/i;

const PARTNER_RULES: ReplyRule[] = [
  [/di ?mana|sampai mana|berapa lama|where|how long/i, 'Sudah dekat, Kak. Sebentar lagi sampai.'],
  [
    /saya tunggu|menunggu|sudah di|di depan|waiting|i.m (at|here|outside)/i,
    'Oke, Kak. Saya langsung ke situ.',
  ],
  [/tunggu|sebentar|wait|minute|moment/i, 'Santai saja, Kak. Saya tunggu.'],
  [/kembalian|uang|tunai|cash|change/i, 'Ada kembalian kok, Kak.'],
  [/hati-hati|pelan|careful|fragile/i, 'Siap, Kak. Saya pelan-pelan saja.'],
  [THANKS_PATTERN, 'Sama-sama, Kak 🙏'],
];

const SCHOOL_RULES: ReplyRule[] = [
  [/sakit|demam|sick|fever/i, 'Baik, kami sampaikan ke wali kelas. Semoga Ananda lekas sembuh.'],
  [/izin|tidak masuk|absent/i, 'Baik, izinnya sudah kami catat dan kami teruskan ke wali kelas.'],
  [/terlambat|telat|\blate\b/i, 'Tidak apa-apa, Bapak/Ibu. Terima kasih sudah mengabari.'],
  [/jemput|pulang|pick/i, 'Baik, Ananda akan menunggu di gerbang depan bersama guru piket.'],
  [/sampai|tiba|arrive/i, 'Ananda sudah tiba dan sudah masuk kelas, Bapak/Ibu.'],
  [THANKS_PATTERN, 'Sama-sama, Bapak/Ibu.'],
];

export function isReplyDue({ senderRole, at }: Message, now: Date): boolean {
  return senderRole === 'customer' && now.getTime() - Date.parse(at) >= REPLY_DELAY_MS;
}

export function choosePartnerReply(text: string): string {
  return findReply(PARTNER_RULES, text) ?? 'Siap, Kak.';
}

export function chooseSchoolReply(text: string): string {
  return findReply(SCHOOL_RULES, text) ?? 'Baik, Bapak/Ibu. Pesannya kami teruskan ke wali kelas.';
}

function findReply(rules: ReplyRule[], text: string): string | undefined {
  return rules.find(([pattern]) => pattern.test(text))?.[1];
}
