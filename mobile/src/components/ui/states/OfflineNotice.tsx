import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

const MESSAGE = "You're offline";

export function OfflineNotice(): ReactElement {
  useAnnouncement(MESSAGE);
  return (
    <View accessible role="status" className="flex-row items-center justify-center gap-2 py-2">
      <Icon icon={WifiOff} size="inline" />
      <Text variant="small" weight="medium">
        {MESSAGE}
      </Text>
    </View>
  );
}
