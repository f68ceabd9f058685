import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ComponentProps, ReactElement } from 'react';
import { ListGroup, ListRow, QueryStatus } from '../../components/ui';
import { useSession } from '../../stores/sessionContext';

/**
 * `QueryStatus` for one part of a page. The not-cached state takes a single row, and Retry also
 * refetches the other failed queries, because sections usually fail together.
 */
export function SectionStatus(props: ComponentProps<typeof QueryStatus>): ReactElement {
  const { query, subject } = props;
  const { queryClient } = useSession();

  function refetchFailedQueries(): Promise<void> {
    return queryClient.refetchQueries({
      type: 'active',
      predicate: ({ state }) => state.status === 'error',
    });
  }

  if (!query.isPaused || query.data !== undefined) {
    return <QueryStatus {...props} query={{ ...query, refetch: refetchFailedQueries }} />;
  }
  return (
    <ListGroup>
      <ListRow icon={CloudOff} subtitle={`We’ll load ${subject} when you’re back online.`} />
    </ListGroup>
  );
}
