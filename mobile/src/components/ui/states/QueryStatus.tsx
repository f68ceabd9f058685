import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../../domain/errorMessages';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

interface QueryStatusProps {
  query: Pick<UseQueryResult, 'data' | 'error' | 'isFetching' | 'isPaused'> & {
    refetch: () => unknown;
  };
  /** Completes "Couldn’t load …", for example "your chats". */
  subject: string;
  skeleton?: ReactElement;
}

/**
 * The loading, error and not-cached states of a query. Render it above the content, and render the
 * content whenever `query.data` exists: a failed refetch keeps its data.
 */
export function QueryStatus({
  query,
  subject,
  skeleton = <ListSkeleton />,
}: QueryStatusProps): ReactElement | null {
  if (query.error && !query.isPaused) {
    return (
      <ErrorState
        title={`Couldn’t ${query.data === undefined ? 'load' : 'refresh'} ${subject}`}
        message={getErrorMessage(query.error)}
        onRetry={query.refetch}
        isRetrying={query.isFetching}
        className="mb-4"
      />
    );
  }
  if (query.data !== undefined) return null;
  if (query.isPaused) {
    return (
      <EmptyState
        icon={CloudOff}
        tint="neutral"
        title="Not available offline"
        message={`We’ll load ${subject} when you’re back online.`}
      />
    );
  }
  return skeleton;
}
