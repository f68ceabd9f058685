import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Account } from '../../generated/api';
import { maxFontScale } from '../../theme/typography';
import { Icon, Skeleton, SkeletonBlock, Text, Touchable } from '../ui';

interface AccountRowProps {
  account: Account;
  onPress: () => void;
}

export function AccountRow({ account, onPress }: AccountRowProps): ReactElement {
  const { displayName, email } = account;
  const title = displayName ?? 'Add your name';
  const initial = Array.from(displayName ?? email)[0]?.toUpperCase();
  return (
    <Touchable
      feedback="opacity"
      aria-label={`Account: ${title}, ${email}`}
      className="flex-row items-center gap-3"
      onPress={() => onPress()}
    >
      <View className="size-14 items-center justify-center rounded-full bg-limeTint">
        <Text variant="title" color="limeText" maxFontSizeMultiplier={maxFontScale.fixedLayout}>
          {initial}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="heading">{title}</Text>
        <Text variant="small" color="secondary" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
      </View>
      <Icon icon={ChevronRight} size="button" color="secondary" />
    </Touchable>
  );
}

export function AccountRowSkeleton(): ReactElement {
  return (
    <Skeleton className="flex-row items-center gap-3">
      <SkeletonBlock className="size-14 rounded-full" />
      <View className="flex-1 gap-2.5">
        <SkeletonBlock className="h-4 w-2/5 rounded-full" />
        <SkeletonBlock className="h-3 w-3/5 rounded-full" />
      </View>
    </Skeleton>
  );
}
