import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { convertToPlainText } from '../../domain/markdown';
import type { MessageRow } from '../../domain/messageRows';

/** Has the screen reader speak each reply once, when it completes. */
export function useReplyAnnouncement(rows: MessageRow[]): void {
  const incompleteKeysRef = useRef<string[]>([]);
  useEffect(() => {
    for (const row of rows) {
      if (row.type === 'reply' && incompleteKeysRef.current.includes(row.key)) {
        AccessibilityInfo.announceForAccessibility(convertToPlainText(row.message.text));
      }
    }
    incompleteKeysRef.current = rows
      .filter(({ type }) => type === 'pendingReply' || type === 'failedReply')
      .map(({ key }) => key);
  }, [rows]);
}
