import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { useThemeColors } from '../../theme/useThemeColors';
import { Text } from './Text';

const MARK_SIZE = 36;

export function Logo(): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="flex-row items-center gap-2.5">
      <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={19} fill={colors.accent} />
        <Path
          d="M14 45 24 27l9 12 12-21 6 27"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant="title">Metier</Text>
    </View>
  );
}
