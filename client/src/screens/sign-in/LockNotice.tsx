import type { Timestamp } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorDetails, hasErrorCode } from '../../api/errors';
import { Notice } from '../../components/Notice';
import { useRemainingSeconds } from '../../hooks/useDeadline';
import { formatCountdown } from '../../utils/formatters';

export function getLockEnd(error: Error | null): Timestamp | undefined {
  return hasErrorCode(error, 'phone_locked') ? getErrorDetails(error).retryAt : undefined;
}

export function LockNotice({ lockEnd }: { lockEnd: Timestamp }): ReactElement | null {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(lockEnd);
  if (remainingSeconds === 0) return null;

  return (
    <Notice
      tone="danger"
      icon="lock"
      title={t('errors.phone_locked')}
      message={t('signIn.lockedFor', { time: formatCountdown(remainingSeconds) })}
    />
  );
}
