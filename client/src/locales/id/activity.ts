import type { en } from '../en';

export const activity: typeof en.activity = {};
