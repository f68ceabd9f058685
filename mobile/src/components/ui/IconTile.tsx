import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getTintColors, type Tint } from '../../theme/colors';
import { useThemeColors } from '../../theme/useThemeColors';
import { Icon } from './Icon';
import { joinClasses } from './joinClasses';

interface IconTileProps {
  icon: LucideIcon;
  tint?: Tint;
  size?: 'regular' | 'large';
}

export function IconTile({ icon, tint = 'lime', size = 'regular' }: IconTileProps): ReactElement {
  const colors = useThemeColors();
  const { background, foreground } = getTintColors(tint);
  const isLarge = size === 'large';
  return (
    <View
      className={joinClasses(
        'items-center justify-center',
        isLarge ? 'size-20 rounded-card' : 'size-11 rounded-tile',
      )}
      style={{ backgroundColor: colors[background] }}
    >
      <Icon icon={icon} size={isLarge ? 'large' : 'regular'} color={foreground} />
    </View>
  );
}
