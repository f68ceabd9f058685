import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../components/ui';
import type { MessageRequest } from '../../domain/messageRequests';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStartConversation } from '../../hooks/useStartConversation';

interface StartConversationButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'size' | 'className'
> {
  counselorId?: string;
  message: MessageRequest;
}

/** Opens a new conversation and sends `message` in it. */
export function StartConversationButton({
  counselorId,
  message,
  ...buttonProps
}: StartConversationButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const { startConversation, isStarting } = useStartConversation();
  return (
    <Button
      {...buttonProps}
      isLoading={isStarting}
      isDisabled={!isOnline}
      onPress={() => void startConversation({ counselorId, message })}
    />
  );
}
