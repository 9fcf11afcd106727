import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestError } from '../api/errors';

/** Returns a function that words any error for the customer. */
export function useDescribeError(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => t(`errors.${error instanceof RequestError ? error.code : 'internal_error'}`),
    [t],
  );
}
