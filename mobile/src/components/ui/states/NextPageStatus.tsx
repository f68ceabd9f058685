import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../../domain/errorMessages';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

/** The footer of a paged list: the loading and error states of its next page. */
export function NextPageStatus({ query }: { query: UseInfiniteQueryResult }): ReactElement | null {
  if (query.isPaused || !(query.isFetchingNextPage || query.isFetchNextPageError)) return null;
  return (
    <View className="pt-4">
      {query.isFetchNextPageError ? (
        <ErrorState
          title="Couldn’t load more"
          message={getErrorMessage(query.error)}
          onRetry={query.fetchNextPage}
          isRetrying={query.isFetching}
        />
      ) : (
        <ListSkeleton rowCount={2} />
      )}
    </View>
  );
}
