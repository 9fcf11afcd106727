import type { ErrorCode, ErrorDetails } from '@jekpas/contracts';
import type { ZodError } from 'zod';

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }
}

/** Also used for a resource of another caller, whose existence must not be revealed. */
export function createNotFoundError(parameterName: string, value: string): ApiError {
  return new ApiError(404, 'not_found', `${parameterName} ${value} was not found`);
}

export function createValidationError(error: ZodError): ApiError {
  const fields = error.issues.map((issue) => {
    const parameters = issue.code === 'custom' && issue.params;
    return {
      path: issue.path.join('.') || 'input',
      message: parameters ? `${issue.message} ${JSON.stringify(parameters)}` : issue.message,
    };
  });
  const message = fields.map((field) => `${field.path}: ${field.message}`).join('; ');
  return new ApiError(400, 'invalid_request', message, { fields });
}

/** For a customer who already has `limit` resources of a kind. */
export function createLimitError(code: ErrorCode, resourceName: string, limit: number): ApiError {
  return new ApiError(409, code, `${resourceName} count has reached limit ${limit}`, { limit });
}
