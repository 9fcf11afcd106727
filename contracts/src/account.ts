import { z } from 'zod';

import type { Timestamp } from './http';
import { MAX_TEXT_LENGTH } from './limits';
import { phoneSchema } from './phone';
import { placeSchema } from './place';
import { createRequiredTextSchema, createTextSchema } from './text';

export interface User {
  id: string;
  phone: string;
  /** Empty until the customer enters one. */
  name: string;
  createdAt: Timestamp;
}

export const profileInputSchema = z.object({
  name: createRequiredTextSchema(MAX_TEXT_LENGTH.personName),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const savedAddressInputSchema = z.object({
  name: createRequiredTextSchema(MAX_TEXT_LENGTH.addressName),
  place: placeSchema,
});
export type SavedAddressInput = z.infer<typeof savedAddressInputSchema>;

export interface SavedAddress extends SavedAddressInput {
  id: string;
  useCount: number;
}

export const emergencyContactInputSchema = z.object({
  name: createRequiredTextSchema(MAX_TEXT_LENGTH.personName),
  phone: phoneSchema,
  relation: createRequiredTextSchema(MAX_TEXT_LENGTH.relation),
});
export type EmergencyContactInput = z.infer<typeof emergencyContactInputSchema>;

export interface EmergencyContact extends EmergencyContactInput {
  id: string;
}

export const feedbackInputSchema = z.object({
  text: createRequiredTextSchema(MAX_TEXT_LENGTH.feedback),
  appVersion: createRequiredTextSchema(MAX_TEXT_LENGTH.deviceInfo),
  deviceModel: createTextSchema(MAX_TEXT_LENGTH.deviceInfo).default(''),
});
export type FeedbackInput = z.infer<typeof feedbackInputSchema>;
