import { z } from 'zod';

import { MAX_TEXT_LENGTH } from './limits';
import type { Place } from './place';
import { createRequiredTextSchema, createTextSchema } from './text';

export interface School {
  id: string;
  name: string;
  place: Place;
  chatEnabled: boolean;
}

export const childInputSchema = z.object({
  nickname: createRequiredTextSchema(MAX_TEXT_LENGTH.nickname),
  grade: createRequiredTextSchema(MAX_TEXT_LENGTH.grade),
  schoolId: z.uuid(),
  studentId: createTextSchema(MAX_TEXT_LENGTH.studentId)
    .nullish()
    .transform((studentId) => studentId || null),
});
export type ChildInput = z.infer<typeof childInputSchema>;

export interface Child extends ChildInput {
  id: string;
  school: School;
  /** The home end of the child's last school trip. */
  homePlace: Place | null;
  /** The chat with the school; null unless `school.chatEnabled`. */
  threadId: string | null;
  unreadMessageCount: number;
}
