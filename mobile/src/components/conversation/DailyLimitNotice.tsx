import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getErrorCodeMessage } from '../../domain/errorMessages';
import { Icon, Text, TextButton, useAnnouncement } from '../ui';

export function DailyLimitNotice({ onGetHelp }: { onGetHelp: () => void }): ReactElement {
  const message = getErrorCodeMessage('daily_limit_reached');
  useAnnouncement(message);
  return (
    <View className="flex-row gap-2.5 rounded-group bg-orangeTint px-4 pt-3">
      <Icon icon={Hourglass} size="button" color="orangeText" />
      <View className="flex-1">
        <Text role="alert" variant="small" weight="medium">
          {message}
        </Text>
        <View className="-mt-2 flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="small" color="secondary" className="py-3">
            In a crisis?
          </Text>
          <TextButton label="Get help now" color="orangeText" onPress={onGetHelp} />
        </View>
      </View>
    </View>
  );
}
