import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { joinClasses } from '../joinClasses';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

interface ErrorStateProps {
  /** What failed. */
  title: string;
  /** Why, what was kept, or what to do next. */
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
  isRetryDisabled?: boolean;
  className?: string;
}

export function ErrorState({
  title,
  message,
  onRetry,
  isRetrying,
  isRetryDisabled,
  className,
}: ErrorStateProps): ReactElement {
  useAnnouncement(title);
  return (
    <Card className={joinClasses('gap-3', className)}>
      <View accessible role="alert" className="flex-row gap-2.5">
        <Icon icon={CircleAlert} color="danger" />
        <View className="flex-1">
          <Text weight="medium">{title}</Text>
          <Text variant="small" color="secondary">
            {message}
          </Text>
        </View>
      </View>
      <Button
        label="Retry"
        icon={RotateCw}
        variant="secondary"
        size="small"
        onPress={onRetry}
        isLoading={isRetrying}
        isDisabled={isRetryDisabled}
      />
    </Card>
  );
}
