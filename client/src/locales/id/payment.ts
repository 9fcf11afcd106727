import type { en } from '../en';

export const payment: typeof en.payment = {};
