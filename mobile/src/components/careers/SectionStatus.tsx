import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ComponentProps, ReactElement } from 'react';
import { ListGroup, ListRow, QueryStatus } from '../ui';

/** `QueryStatus` for one part of a page, where the not-cached state takes a single row. */
export function SectionStatus(props: ComponentProps<typeof QueryStatus>): ReactElement {
  const { query, subject } = props;
  if (!query.isPaused || query.data !== undefined) return <QueryStatus {...props} />;
  return (
    <ListGroup>
      <ListRow icon={CloudOff} subtitle={`We’ll load ${subject} when you’re back online.`} />
    </ListGroup>
  );
}
