import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';
import type { FitLabel } from '../../generated/api';
import type { ColorName } from '../../theme/colors';
import { durationsMs } from '../../theme/layout';
import { maxFontScale } from '../../theme/typography';
import { useThemeColors } from '../../theme/useThemeColors';
import { Text } from './Text';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZES = {
  small: { diameter: 42, strokeWidth: 4, textVariant: 'small' },
  regular: { diameter: 52, strokeWidth: 5, textVariant: 'heading' },
  large: { diameter: 72, strokeWidth: 6, textVariant: 'title' },
} as const;

/** Ring colors are too light for text, so the label has a darker one. */
const FIT_COLORS: Record<FitLabel, { ring: ColorName; text: ColorName }> = {
  Strong: { ring: 'strongFit', text: 'greenText' },
  Moderate: { ring: 'moderateFit', text: 'orangeText' },
  Low: { ring: 'secondary', text: 'secondary' },
};

interface FitRingProps {
  /** 0 to 100. */
  score: number;
  label: FitLabel;
  size?: keyof typeof SIZES;
}

/** The score in a ring. Show `FitLabelText` beside it, so color is not the only cue. */
export function FitRing({ score, label, size = 'regular' }: FitRingProps): ReactElement {
  const colors = useThemeColors();
  const { diameter, strokeWidth, textVariant } = SIZES[size];
  const center = diameter / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(score / 100, { duration: durationsMs.ringFill }));
  }, [progress, score]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`Fit score ${score} out of 100, ${label}`}
      style={{ width: diameter, height: diameter }}
    >
      <Svg width={diameter} height={diameter}>
        <Circle {...circle} stroke={colors.border} />
        <AnimatedCircle
          {...circle}
          stroke={colors[FIT_COLORS[label].ring]}
          strokeDasharray={circumference}
          strokeLinecap="round"
          transform={`rotate(-90 ${center} ${center})`}
          animatedProps={animatedProps}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text
          variant={textVariant}
          weight="semibold"
          maxFontSizeMultiplier={maxFontScale.fixedLayout}
        >
          {score}
        </Text>
      </View>
    </View>
  );
}

export function FitLabelText({ label }: { label: FitLabel }): ReactElement {
  return (
    <Text variant="small" weight="medium" color={FIT_COLORS[label].text}>
      {label}
    </Text>
  );
}
