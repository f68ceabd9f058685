import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { type SheetAction, type SheetControlProps } from '../../components/ui';
import type { Link } from '../../domain/markdown';
import type { Message } from '../../generated/api';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSheets } from '../../hooks/useSheets';
import { showErrorToast, showToast } from '../../services/toast';

type SheetName = 'actions' | 'delete' | 'report' | 'link';

/** `text` is plain text. */
type MenuTarget = Pick<Message, 'id' | 'role' | 'text'>;

export interface MessageMenu {
  selectedMessage: MenuTarget | undefined;
  selectedLink: Link | undefined;
  listActions: (message: MenuTarget) => SheetAction[];
  openActions: (message: MenuTarget) => void;
  openLink: (link: Link) => void;
  getSheetProps: (name: SheetName) => SheetControlProps;
}

function copyText(text: string): void {
  setStringAsync(text).then(() => showToast({ message: 'Copied', icon: Copy }), showErrorToast);
}

/** The state of `MessageSheets`. */
export function useMessageMenu(): MessageMenu {
  const isOnline = useIsOnline();
  const { openSheet, getSheetProps } = useSheets<SheetName>();
  const [selectedMessage, setSelectedMessage] = useState<MenuTarget>();
  const [selectedLink, setSelectedLink] = useState<Link>();

  function openMessageSheet(name: SheetName, message: MenuTarget): void {
    setSelectedMessage(message);
    openSheet(name);
  }

  function listActions(message: MenuTarget): SheetAction[] {
    const copyAction = { label: 'Copy', icon: Copy, onPress: () => copyText(message.text) };
    const reportAction = {
      label: 'Report',
      icon: Flag,
      isDisabled: !isOnline,
      onPress: () => openMessageSheet('report', message),
    };
    const deleteAction = {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      isDisabled: !isOnline,
      onPress: () => openMessageSheet('delete', message),
    };
    return message.role === 'user'
      ? [copyAction, deleteAction]
      : [copyAction, reportAction, deleteAction];
  }

  return {
    selectedMessage,
    selectedLink,
    listActions,
    openActions: (message) => openMessageSheet('actions', message),
    openLink(link) {
      setSelectedLink(link);
      openSheet('link');
    },
    getSheetProps,
  };
}
