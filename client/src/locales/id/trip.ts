import type { en } from '../en';

export const trip: typeof en.trip = {};
