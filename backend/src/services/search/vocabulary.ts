import { tokenizeText } from './tokenize';

/** Each full form, and the abbreviations and synonyms that stand for it. */
const ALIASES_BY_FULL_FORM = {
  jalan: 'jl jln',
  gang: 'gg',
  perumahan: 'perum',
  kompleks: 'komplek komp',
  kampung: 'kp kpg',
  'rumah susun': 'rusun rusunawa',
  apartemen: 'apartment apt',
  gedung: 'gd',
  tanjung: 'tj tg',
  pondok: 'pdk',
  barat: 'brt',
  timur: 'tmr',

  'taman kanak': 'tk',
  'taman kanak negeri': 'tkn',
  'sekolah dasar': 'sd',
  'sekolah dasar negeri': 'sdn',
  'sekolah dasar islam': 'sdi',
  'sekolah dasar islam terpadu': 'sdit',
  'sekolah menengah pertama': 'smp sltp',
  'sekolah menengah pertama negeri': 'smpn sltpn',
  'sekolah menengah atas': 'sma smu slta',
  'sekolah menengah atas negeri': 'sman smun',
  'sekolah menengah kejuruan': 'smk',
  'sekolah menengah kejuruan negeri': 'smkn',
  'sekolah luar biasa': 'slb',
  'madrasah ibtidaiyah': 'mi',
  'madrasah ibtidaiyah negeri': 'min',
  'madrasah tsanawiyah': 'mts',
  'madrasah tsanawiyah negeri': 'mtsn',
  'madrasah aliyah': 'ma',
  'madrasah aliyah negeri': 'man',
  'pondok pesantren': 'ponpes',
  negeri: 'negri',
  universitas: 'univ university',

  'rumah sakit': 'rs hospital',
  'rumah sakit umum': 'rsu',
  'rumah sakit umum daerah': 'rsud',
  'rumah sakit umum pusat': 'rsup',
  'rumah sakit islam': 'rsi',
  'rumah sakit ibu anak': 'rsia',
  'rumah sakit bersalin': 'rsb',
  'rumah sakit jiwa': 'rsj',
  'rumah sakit angkatan laut': 'rsal',
  puskesmas: 'pkm',
  'puskesmas pembantu': 'pustu',
  apotek: 'apotik',

  masjid: 'mesjid msj mosque',
  musala: 'musholla langgar surau',
  jami: 'jamik',
  gereja: 'church',
  'gereja kristen indonesia': 'gki',
  'gereja kristen jawi wetan': 'gkjw',
  'gereja bethel indonesia': 'gbi',

  pasar: 'ps psr',
  plaza: 'plasa',
  'warung kopi': 'warkop',
  stasiun: 'sta stn setasiun station',
  'bandar udara': 'bandara airport',
  kantor: 'ktr',
  kelurahan: 'kel lurah',
  kecamatan: 'kec camat',
  'kantor urusan agama': 'kua',
  'kepolisian sektor': 'polsek',
  'kepolisian resor': 'polres',
  'jawa timur': 'jatim',
  'jawa tengah': 'jateng',
  'jawa barat': 'jabar',

  dokter: 'dr doktor',
  profesor: 'prof',
  insinyur: 'ir',
  kiai: 'kyai',
  'kiai haji': 'kh',
  muhammad: 'moh moch muh mohammad',
  jenderal: 'jend jendral',
  'mayor jenderal': 'mayjen mayjend',
  'letnan jenderal': 'letjen letjend',
  'brigadir jenderal': 'brigjen brigjend',

  1: 'satu',
  2: 'dua',
  3: 'tiga',
  4: 'empat',
  5: 'lima',
  6: 'enam',
  7: 'tujuh',
  8: 'delapan',
  9: 'sembilan',
  10: 'sepuluh',
};

/** Maps each alias to the words of its full form: sdn to sekolah, dasar, negeri. */
export const FULL_FORMS = new Map(
  Object.entries(ALIASES_BY_FULL_FORM).flatMap(([fullForm, aliases]) =>
    tokenizeText(aliases).map((alias) => [alias, tokenizeText(fullForm)]),
  ),
);

/** Street types, titles and particles, which both people and mappers add or omit freely. */
const OPTIONAL_WORDS = new Set(
  tokenizeText(`jalan gang raya blok kantor kota dan di dekat depan al dokter profesor insinyur
    kiai haji raden jenderal mayor letnan brigadir`),
);

export function expandAlias(token: string): string[] {
  return FULL_FORMS.get(token) ?? [token];
}

export function isOptionalWord(token: string): boolean {
  return expandAlias(token).every((word) => OPTIONAL_WORDS.has(word));
}
