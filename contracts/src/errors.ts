import { z } from 'zod';

export const errorCodeSchema = z.enum([
  'invalid_request',
  'payload_too_large',
  'unauthorized',
  'not_found',
  'rate_limited',
  'server_busy',
  'internal_error',

  'code_resend_too_soon',
  'code_incorrect',
  'code_expired',
  'phone_locked',
  'sms_failed',

  'outside_service_area',
  'no_road_nearby',
  'route_too_long',
  'route_too_short',
  'routing_failed',

  'quote_not_found',
  'quote_expired',
  'cash_not_allowed',
  'active_order_limit',
  'school_mismatch',
  'invalid_order_status',
  'qris_unavailable',
  'proof_photo_required',
  'invalid_image',
  'partner_busy',
  'already_rated',
  'rating_window_closed',
  'thread_closed',

  'address_limit',
  'emergency_contact_limit',
  'emergency_contact_duplicate',
  'child_limit',
  'active_order_exists',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** The `message` of a validation issue raised by this package. The app translates it. */
export const fieldErrorCodeSchema = z.enum([
  'required',
  'too_long',
  'invalid_characters',
  'invalid_phone',
]);
export type FieldErrorCode = z.infer<typeof fieldErrorCodeSchema>;

const errorDetailsSchema = z
  .object({
    point: z.enum(['pickup', 'dropoff']),
    routeMeters: z.number(),
    maxMeters: z.number(),
    minMeters: z.number(),
    attemptsLeft: z.number(),
    /** When the refused request can be repeated: lock end, resend time or rate limit reset. */
    retryAt: z.string(),
    limit: z.number(),
    fields: z.array(z.object({ path: z.string(), message: z.string() })),
  })
  .partial();
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorResponseSchema = z.object({
  error: z.object({
    code: errorCodeSchema,
    message: z.string(),
    details: errorDetailsSchema.optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
