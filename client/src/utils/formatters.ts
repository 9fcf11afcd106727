import type { Timestamp } from '@jekpas/contracts';
import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { id } from 'date-fns/locale/id';

import type { Language } from '../locales/language';

const METERS_PER_KM = 1000;
const SHORT_DISTANCE_STEP_METERS = 10;
const SECONDS_PER_MINUTE = 60;

type Time = Timestamp | number;

export interface Formatters {
  /** `4.9`, with at most one decimal */
  formatNumber: (value: number) => string;
  /** `Rp 13,000` */
  formatRupiah: (amount: number) => string;
  /** `4.3 km` or `850 m` */
  formatDistance: (meters: number) => string;
  /** `4,312 m` */
  formatMeters: (meters: number) => string;
  /** `12 min`, at least 1 */
  formatDuration: (seconds: number) => string;
  /** `07:24` */
  formatTime: (time: Time) => string;
  /** `Fri, 8 Jan 2027` */
  formatDate: (time: Time) => string;
}

function createFormatters(locale: Locale, timePattern: string, minuteUnit: string): Formatters {
  // Intl's currency style differs between Android and iOS, so only its digit grouping is used.
  const numberFormat = new Intl.NumberFormat(locale.code, { maximumFractionDigits: 1 });
  const formatNumber = (value: number): string => numberFormat.format(value);

  return {
    formatNumber,
    formatRupiah: (amount) => `Rp ${formatNumber(amount)}`,
    formatMeters: (meters) => `${formatNumber(meters)} m`,
    formatDistance: (meters) => {
      const roundedMeters =
        Math.round(meters / SHORT_DISTANCE_STEP_METERS) * SHORT_DISTANCE_STEP_METERS;
      if (roundedMeters < METERS_PER_KM) return `${roundedMeters} m`;
      return `${formatNumber(meters / METERS_PER_KM)} km`;
    },
    formatDuration: (seconds) =>
      `${Math.max(1, Math.round(seconds / SECONDS_PER_MINUTE))} ${minuteUnit}`,
    formatTime: (time) => format(time, timePattern),
    formatDate: (time) => format(time, 'EEE, d MMM yyyy', { locale }),
  };
}

export const FORMATTERS: Record<Language, Formatters> = {
  en: createFormatters(enUS, 'HH:mm', 'min'),
  id: createFormatters(id, 'HH.mm', 'mnt'),
};

/** `9:42` */
export function formatCountdown(seconds: number): string {
  const paddedSeconds = String(seconds % SECONDS_PER_MINUTE).padStart(2, '0');
  return `${Math.floor(seconds / SECONDS_PER_MINUTE)}:${paddedSeconds}`;
}

/** Formats an Indonesian E.164 number as `+62 812-3456-7890`. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+62(\d{3})(\d{4})(\d+)$/, '+62 $1-$2-$3');
}

/** `07:24 · 4.3 km`, without the details that are empty. */
export function joinDetails(...details: (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
