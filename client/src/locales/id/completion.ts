import type { en } from '../en';

export const completion: typeof en.completion = {};
