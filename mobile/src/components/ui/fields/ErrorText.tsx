import type { ReactElement } from 'react';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

interface ErrorTextProps {
  /** Nothing renders without a message. */
  message: string | undefined;
  className?: string;
}

export function ErrorText({ message, className }: ErrorTextProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="small" color="danger" className={className}>
      {message}
    </Text>
  );
}
