import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { getTintColors, type Tint } from '../../../theme/colors';
import { Card, Icon, Text } from '../../ui';

interface CarouselCardProps {
  icon: LucideIcon;
  tint: Tint;
  title: string;
  description: string;
  /** The last line, as an emphasized figure and the words after it. */
  figure: string;
  figureLabel: string;
  onPress: () => void;
  /** A control in the top right corner. */
  action?: ReactNode;
}

export function CarouselCard({
  icon,
  tint,
  title,
  description,
  figure,
  figureLabel,
  onPress,
  action,
}: CarouselCardProps): ReactElement {
  const { foreground } = getTintColors(tint);
  return (
    <View className="w-60">
      <Card tint={tint} onPress={onPress} className="grow">
        <Icon icon={icon} color={foreground} />
        <Text weight="semibold" className="mt-4">
          {title}
        </Text>
        <Text variant="small" color={foreground} className="grow">
          {description}
        </Text>
        <Text variant="small" className="mt-2.5">
          <Text variant="small" weight="semibold">
            {figure}
          </Text>{' '}
          {figureLabel}
        </Text>
      </Card>
      <View className="absolute right-1.5 top-1.5">{action}</View>
    </View>
  );
}
