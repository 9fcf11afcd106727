import { errorResponseSchema, type ErrorCode, type ErrorDetails } from '@jekpas/contracts';
import type { AxiosError } from 'axios';

/** `network_error` means that no response arrived: no connection, or a timeout. */
export type RequestErrorCode = ErrorCode | 'network_error';

export class RequestError extends Error {
  readonly code: RequestErrorCode;
  readonly details: ErrorDetails;

  constructor(code: RequestErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function convertToRequestError({ response, message }: AxiosError): RequestError {
  if (!response) return new RequestError('network_error', message);

  const body = errorResponseSchema.safeParse(response.data);
  if (!body.success) return new RequestError('internal_error', message);
  return new RequestError(body.data.error.code, body.data.error.message, body.data.error.details);
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}

export function getErrorDetails(error: unknown): ErrorDetails {
  return error instanceof RequestError ? error.details : {};
}
