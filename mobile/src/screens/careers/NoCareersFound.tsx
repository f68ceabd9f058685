import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button, EmptyState, useAnnouncement, useIsCompact } from '../../components/ui';
import { SUGGESTION_REQUEST } from '../../domain/messageRequests';
import { useIsOnline } from '../../hooks/useIsOnline';
import { StartConversationButton } from './StartConversationButton';

const TITLE = 'No careers found';

interface NoCareersFoundProps {
  query: string | undefined;
  hasFilters: boolean;
  onClearFilters: () => void;
}

export function NoCareersFound({
  query,
  hasFilters,
  onClearFilters,
}: NoCareersFoundProps): ReactElement {
  const isOnline = useIsOnline();
  const isCompact = useIsCompact();
  useAnnouncement(TITLE);
  const advice = hasFilters ? 'Try fewer filters' : 'Try another name for the job';
  return (
    <EmptyState
      // On a small screen the icon would push the actions under the tab bar.
      icon={isCompact ? undefined : SearchX}
      tint="neutral"
      title={TITLE}
      message={
        isOnline
          ? `${advice}, or let a counselor help you look.`
          : 'Offline, you can only search careers you’ve already seen.'
      }
      action={
        <>
          <StartConversationButton
            label="Ask a counselor"
            message={
              query ? { text: `What careers are related to “${query}”?` } : SUGGESTION_REQUEST
            }
          />
          {hasFilters && (
            <Button label="Clear filters" variant="secondary" onPress={onClearFilters} />
          )}
        </>
      }
    />
  );
}
