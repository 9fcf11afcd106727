import { fieldErrorCodeSchema } from '@jekpas/contracts';
import { useTranslation } from 'react-i18next';

import { RequestError } from '../api/errors';

/** Returns a function that words any error for the customer. */
export function useDescribeError(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => t(`errors.${error instanceof RequestError ? error.code : 'internal_error'}`);
}

/** Returns a function that words a validation issue, whose `message` is a `FieldErrorCode`. */
export function useDescribeFieldError(): (issue?: { message?: string }) => string | undefined {
  const { t } = useTranslation();
  return (issue) =>
    issue && t(`common.fieldErrors.${fieldErrorCodeSchema.catch('required').parse(issue.message)}`);
}
