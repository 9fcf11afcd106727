import {
  MAX_ACTIVE_ORDERS,
  MAX_CHILDREN,
  MAX_EMERGENCY_CONTACTS,
  MAX_SAVED_ADDRESSES,
} from '@jekpas/contracts';

import type { RequestErrorCode } from '../../api/errors';

const UNEXPECTED_ERROR = 'Something went wrong on our side. Please try again.';

export const errors: Record<RequestErrorCode, string> = {
  network_error: 'No connection. Check your internet and try again.',
  invalid_request: "Something in this form wasn't accepted. Please check it and try again.",
  payload_too_large: 'This is too long to send. Please shorten it.',
  unauthorized: "You've been signed out. Please sign in again.",
  not_found: "We can't find this any more.",
  rate_limited: 'Too many tries. Please wait a while and try again.',
  server_busy: "We're very busy right now. Please try again in a moment.",
  internal_error: UNEXPECTED_ERROR,

  code_resend_too_soon: "We've just sent a code. Please wait before asking for another.",
  code_incorrect: 'Wrong code.',
  code_expired: 'This code has expired. Ask for a new one.',
  phone_locked: 'Too many wrong codes',
  sms_failed: "We couldn't send the text message. Please try again.",

  outside_service_area: "Jekpas doesn't serve this area yet",
  no_road_nearby: 'No road near this point',
  route_too_long: 'This trip is too far',
  route_too_short: 'These points are too close together',
  routing_failed: "Can't calculate route, try again",

  quote_not_found: 'This fare is no longer available. Please check the new one.',
  quote_expired: 'This fare has expired. Please check the new one.',
  cash_not_allowed: "Cash isn't available in this area. Please pay with QRIS.",
  active_order_limit: `You can have up to ${MAX_ACTIVE_ORDERS} orders at once. Book again when one has ended.`,
  school_mismatch: "This trip doesn't match your child's school. Please book it from Home.",
  invalid_order_status: 'This order has just changed, so that is no longer possible.',
  qris_unavailable: "QRIS isn't responding right now. Please try again.",
  already_rated: "You've already rated this order.",
  rating_window_closed: 'Orders can be rated for 7 days.',
  thread_closed: 'This chat has ended.',

  address_limit: `You can save up to ${MAX_SAVED_ADDRESSES} addresses. Delete one to add another.`,
  emergency_contact_limit: `You can save up to ${MAX_EMERGENCY_CONTACTS} emergency contacts. Delete one to add another.`,
  emergency_contact_duplicate: 'This number is already one of your emergency contacts.',
  child_limit: `You can register up to ${MAX_CHILDREN} children.`,
  active_order_exists: 'An order is still active. Try again when it has ended.',

  // Only the partner API returns these.
  proof_photo_required: UNEXPECTED_ERROR,
  invalid_image: UNEXPECTED_ERROR,
  partner_busy: UNEXPECTED_ERROR,
};
