import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '../ui';

interface DeletionSummaryProps {
  deletedText: string;
  retainedText: string;
}

export function DeletionSummary({ deletedText, retainedText }: DeletionSummaryProps): ReactElement {
  return (
    <ListGroup>
      <ListRow accessible icon={Trash} title="What goes" subtitle={deletedText} />
      <ListRow accessible icon={Check} title="What stays" subtitle={retainedText} />
    </ListGroup>
  );
}
