import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ConversationStatus } from '../../generated/api';

export type ConversationActionName = 'rename' | 'toggleArchive' | 'delete';

export interface ConversationAction {
  name: ConversationActionName;
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
}

/** The actions that the menu, the swipe buttons and screen readers all offer. */
export function listConversationActions(status: ConversationStatus): ConversationAction[] {
  return [
    { name: 'rename', label: 'Rename', icon: Pencil },
    status === 'active'
      ? { name: 'toggleArchive', label: 'Archive', icon: Archive }
      : { name: 'toggleArchive', label: 'Unarchive', icon: ArchiveRestore },
    { name: 'delete', label: 'Delete', icon: Trash, isDestructive: true },
  ];
}
