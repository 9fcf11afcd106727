import type { DeliveryItem, PayMethod, Rating, Service } from '@jekpas/contracts';

import type { SeedPlaceName } from './findSeedPlaces';

interface Itinerary {
  service: Service;
  from: SeedPlaceName;
  to: SeedPlaceName;
  item?: DeliveryItem;
}

export interface PastOrder extends Itinerary {
  workdaysAgo: number;
  /** In Western Indonesia Time. */
  time: string;
  payMethod: PayMethod;
  /** The order is completed unless this is set. */
  failure?: 'unpaid' | 'no_partner' | 'cancelled';
  rating?: Rating;
}

const TO_OFFICE: Itinerary = { service: 'ride', from: 'home', to: 'office' };
const FROM_OFFICE: Itinerary = { service: 'ride', from: 'office', to: 'home' };
const TO_MARKET: Itinerary = { service: 'ride', from: 'home', to: 'market' };
const TO_HOSPITAL: Itinerary = { service: 'ride', from: 'home', to: 'hospital' };
const TO_SCHOOL: Itinerary = { service: 'school_depart', from: 'home', to: 'school' };
const FROM_SCHOOL: Itinerary = { service: 'school_return', from: 'school', to: 'home' };
const GROCERIES: Itinerary = {
  service: 'delivery',
  from: 'market',
  to: 'home',
  item: {
    type: 'groceries',
    note: 'Sayur dan telur, tolong jangan ditumpuk',
    recipientName: 'Bu Tini',
    recipientPhone: '+6281355500102',
  },
};
const DOCUMENTS: Itinerary = {
  service: 'delivery',
  from: 'home',
  to: 'hospital',
  item: {
    type: 'document',
    note: 'Map biru berisi surat rujukan',
    recipientName: 'Rina Hartati',
    recipientPhone: '+6281355500103',
  },
};

const FOUR_STARS: Rating = { stars: 4, comment: '' };
const FIVE_STARS: Rating = { stars: 5, comment: '' };
const PRAISE: Rating = { stars: 5, comment: 'Ramah dan tepat waktu, terima kasih.' };

/** Oldest first. */
export const ORDER_HISTORY: PastOrder[] = [
  { ...TO_OFFICE, workdaysAgo: 14, time: '07:24', payMethod: 'cash', rating: FIVE_STARS },
  { ...TO_MARKET, workdaysAgo: 11, time: '05:48', payMethod: 'cash', rating: FOUR_STARS },
  { ...GROCERIES, workdaysAgo: 11, time: '06:55', payMethod: 'qris', rating: FIVE_STARS },
  { ...TO_HOSPITAL, workdaysAgo: 9, time: '13:05', payMethod: 'qris', failure: 'unpaid' },
  { ...TO_HOSPITAL, workdaysAgo: 9, time: '13:18', payMethod: 'cash' },
  { ...TO_SCHOOL, workdaysAgo: 6, time: '06:22', payMethod: 'qris', rating: PRAISE },
  { ...TO_OFFICE, workdaysAgo: 6, time: '07:31', payMethod: 'qris', rating: FIVE_STARS },
  { ...FROM_OFFICE, workdaysAgo: 6, time: '19:40', payMethod: 'qris', failure: 'no_partner' },
  { ...TO_MARKET, workdaysAgo: 4, time: '05:52', payMethod: 'cash', rating: FIVE_STARS },
  { ...TO_OFFICE, workdaysAgo: 3, time: '07:18', payMethod: 'qris', rating: FOUR_STARS },
  { ...FROM_SCHOOL, workdaysAgo: 2, time: '12:35', payMethod: 'qris', rating: FIVE_STARS },
  { ...FROM_OFFICE, workdaysAgo: 2, time: '17:09', payMethod: 'qris', failure: 'cancelled' },
  { ...TO_SCHOOL, workdaysAgo: 1, time: '06:26', payMethod: 'qris', rating: FIVE_STARS },
  { ...TO_OFFICE, workdaysAgo: 1, time: '07:27', payMethod: 'qris', rating: PRAISE },
  { ...DOCUMENTS, workdaysAgo: 1, time: '16:42', payMethod: 'cash' },
];
