import type { en } from '../en';

export const picker: typeof en.picker = {};
