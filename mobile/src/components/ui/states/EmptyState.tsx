import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tint } from '../../../theme/colors';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  tint?: Tint;
  /** Shown instead of an icon, for example a group of avatars. */
  illustration?: ReactNode;
  action?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  tint,
  illustration,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center py-8">
      {icon ? <IconTile icon={icon} tint={tint} size="large" /> : illustration}
      <Text role="heading" variant="title" className="mt-6 text-center">
        {title}
      </Text>
      <Text color="secondary" className="mt-2 max-w-80 text-center">
        {message}
      </Text>
      {action && <View className="mt-6 min-w-44 gap-2">{action}</View>}
    </View>
  );
}
