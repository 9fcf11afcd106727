import type { en } from '../en';

export const sos: typeof en.sos = {};
