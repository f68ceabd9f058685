import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getTintColors, type Tint } from '../../theme/colors';
import { useThemeColors } from '../../theme/useThemeColors';
import { Icon } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tint?: Tint;
  icon?: LucideIcon;
}

export function Tag({ label, tint = 'neutral', icon }: TagProps): ReactElement {
  const colors = useThemeColors();
  const { background, foreground } = getTintColors(tint);
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-full px-2 py-1"
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon icon={icon} size="tag" color={foreground} />}
      <Text variant="caption" weight="medium" color={foreground} className="shrink">
        {label}
      </Text>
    </View>
  );
}
