import {
  encodePolyline,
  QUOTE_TTL_MS,
  type Child,
  type MapPlace,
  type Message,
  type Order,
  type PartnerLocation,
  type Place,
  type Quote,
} from '@jekpas/contracts';

export const HOME: Place = { lat: -7.28, lng: 112.76, label: 'Jalan Melati', landmarkNote: '' };
export const MARKET: Place = { lat: -7.26, lng: 112.74, label: 'Pasar Wage', landmarkNote: '' };
export const SCHOOL: Place = { lat: -7.27, lng: 112.77, label: 'SD Negeri 4', landmarkNote: '' };
export const USER = { id: 'user-1', name: 'Sari Wulandari', phone: '+6281234567890' };

export function getTimestamp(offsetMs = 0): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

export function buildQuote(overrides: Partial<Quote> = {}): Quote {
  return {
    id: 'quote-1',
    expiresAt: getTimestamp(QUOTE_TTL_MS),
    payMethods: ['qris', 'cash'],
    service: 'ride',
    pickup: HOME,
    dropoff: MARKET,
    routeMeters: 4300,
    routePolyline: encodePolyline([HOME, MARKET]),
    durationSeconds: 720,
    viaRoads: ['Jalan Pahlawan'],
    tariff: { baseFare: 5000, baseMeters: 2000, farePerKm: 2500, appFee: 2000, roundingStep: 500 },
    baseFare: 5000,
    distanceFare: 5750,
    tripFare: 10_750,
    appFee: 2000,
    rounding: 250,
    total: 13_000,
    ...overrides,
  };
}

/** A cash ride that a partner has accepted. */
export function buildOrder(overrides: Partial<Order> = {}): Order {
  return {
    ...buildQuote(),
    id: 'order-1',
    userId: USER.id,
    status: 'accepted',
    deadlineAt: null,
    statusEvents: [{ status: 'searching', at: getTimestamp(), lat: null, lng: null }],
    payMethod: 'cash',
    payStatus: 'cash_due',
    childId: null,
    childNickname: null,
    item: null,
    partner: { id: 'partner-1', name: 'Budi Santoso', plate: 'L 4821 AB', rating: 4.9 },
    partnerLocation: null,
    threadId: 'thread-1',
    unreadMessageCount: 0,
    proofPhotoUrl: null,
    shareToken: null,
    rating: null,
    completedAt: null,
    createdAt: getTimestamp(),
    updatedAt: getTimestamp(),
    ...overrides,
  };
}

export function buildPartnerLocation(overrides: Partial<PartnerLocation> = {}): PartnerLocation {
  return {
    orderId: 'order-1',
    lat: -7.29,
    lng: 112.765,
    heading: 0,
    etaSeconds: 240,
    at: getTimestamp(),
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: 'message-1',
    threadId: 'thread-1',
    senderRole: 'partner',
    text: 'Sudah dekat',
    at: getTimestamp(),
    ...overrides,
  };
}

export function buildMapPlace(label: string): MapPlace {
  return {
    id: label,
    label,
    lat: MARKET.lat,
    lng: MARKET.lng,
    category: 'market',
    nearbyName: null,
    distanceMeters: null,
  };
}

export function buildChild(overrides: Partial<Child> = {}): Child {
  const school = {
    id: '00000000-0000-4000-8000-000000000001',
    name: SCHOOL.label,
    place: SCHOOL,
    chatEnabled: false,
  };
  return {
    id: 'child-1',
    nickname: 'Dika',
    grade: '4B',
    schoolId: school.id,
    school,
    studentId: null,
    homePlace: HOME,
    threadId: null,
    unreadMessageCount: 0,
    ...overrides,
  };
}
