export const STORAGE_KEYS = {
  language: 'jekpas.language',
  queryCache: 'jekpas.queryCache',
  sosQueue: 'jekpas.sosQueue',
} as const;

/** Erased when the session ends, so that the next account on the phone sees none of it. */
export const ACCOUNT_STORAGE_KEYS = [STORAGE_KEYS.queryCache, STORAGE_KEYS.sosQueue];
