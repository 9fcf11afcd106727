import type { en } from '../en';

export const chat: typeof en.chat = {};
