export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MS = 5 * MINUTE_MS;
export const SIGN_IN_RESEND_DELAY_MS = MINUTE_MS;
export const SIGN_IN_LOCK_DURATION_MS = 15 * MINUTE_MS;
export const MAX_SIGN_IN_ATTEMPTS = 5;

export const QUOTE_TTL_MS = 10 * MINUTE_MS;
export const PAYMENT_TIMEOUT_MS = 10 * MINUTE_MS;
export const PARTNER_SEARCH_TIMEOUT_MS = 3 * MINUTE_MS;
export const RATING_WINDOW_MS = 7 * DAY_MS;
export const SOCKET_HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;
/** A partner position older than this is shown with its timestamp. */
export const STALE_LOCATION_AGE_MS = 30 * SECOND_MS;

export const MIN_ROUTE_METERS = 50;
export const MAX_ROAD_SNAP_METERS = 300;

export const MAX_ACTIVE_ORDERS = 5;
export const MAX_SAVED_ADDRESSES = 20;
export const MAX_EMERGENCY_CONTACTS = 3;
export const MAX_CHILDREN = 10;

/** Maximum lengths in Unicode code points. */
export const MAX_TEXT_LENGTH = {
  personName: 60,
  relation: 30,
  addressName: 30,
  placeLabel: 200,
  landmarkNote: 140,
  searchQuery: 100,
  itemNote: 200,
  nickname: 20,
  grade: 20,
  studentId: 30,
  message: 1000,
  ratingComment: 300,
  feedback: 2000,
  deviceInfo: 100,
} as const;
