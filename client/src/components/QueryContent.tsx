import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { probeConnection } from '../api/connectivity';
import { useDescribeError } from '../hooks/useDescribeError';
import { EmptyState } from './EmptyState';
import { ListSkeleton } from './Skeleton';

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, even if it is stale, or else its offline, error or loading state. */
export function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  const describeError = useDescribeError();

  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <EmptyState
        illustration="offline"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
        action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: probeConnection }}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        illustration="error"
        title={t('common.loadFailedTitle')}
        message={describeError(query.error)}
        action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: query.refetch }}
      />
    );
  }
  return skeleton;
}
