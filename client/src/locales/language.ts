export type Language = 'id' | 'en';

/** Android before version 15 reports Indonesian as `in`. Speakers of the others read Indonesian. */
const INDONESIAN_READER_CODES = ['id', 'in', 'jv', 'su', 'ms'];

export function parseLanguage(languageCode: string | null): Language {
  return languageCode === null || INDONESIAN_READER_CODES.includes(languageCode) ? 'id' : 'en';
}

export const LANGUAGE_NAMES: Record<Language, string> = { id: 'Bahasa Indonesia', en: 'English' };
