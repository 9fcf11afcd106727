import type { en } from '../en';

export const child: typeof en.child = {};
