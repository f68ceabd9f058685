import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { maxFontScale } from '../../../theme/typography';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useGoBack } from './useGoBack';

export interface StackHeaderProps {
  title?: string;
  /** Fills the space between the buttons, instead of `title`. */
  center?: ReactNode;
  action?: ReactNode;
  hasBackButton?: boolean;
  /** Replaces the default navigation, for example to return to the previous step. */
  onBack?: () => void;
}

export function StackHeader({
  title,
  center,
  action,
  hasBackButton = true,
  onBack,
}: StackHeaderProps): ReactElement {
  const goBack = useGoBack();
  return (
    <View className="min-h-header flex-row items-center gap-3 pt-2">
      {hasBackButton && <IconButton icon={ChevronLeft} label="Back" onPress={onBack ?? goBack} />}
      <View className="flex-1">
        {title ? (
          <Text
            role="heading"
            weight="medium"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScale.fixedLayout}
            className="text-center"
          >
            {title}
          </Text>
        ) : (
          center
        )}
      </View>
      <View className="min-w-12 items-end">{action}</View>
    </View>
  );
}
