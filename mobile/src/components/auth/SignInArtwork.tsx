import type { ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import type { CareerCategory } from '../../generated/api';
import { shadows } from '../../theme/layout';
import { useThemeColors } from '../../theme/useThemeColors';
import { CATEGORY_STYLES } from '../careers/categoryStyles';
import { FitRing, IconTile, joinClasses, Text } from '../ui';

const GRADIENT_OPACITY = { light: 0.62, dark: 0.2 };

export function SignInGradient(): ReactElement {
  const { accent } = useThemeColors();
  const opacity = useColorScheme() === 'dark' ? GRADIENT_OPACITY.dark : GRADIENT_OPACITY.light;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 top-0 aspect-square">
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id="signInGradient" cx="88%" cy="0%" fx="88%" fy="0%" r="100%">
            <Stop offset={0} stopColor={accent} stopOpacity={opacity} />
            <Stop offset={0.55} stopColor={accent} stopOpacity={opacity / 2} />
            <Stop offset={1} stopColor={accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#signInGradient)" />
      </Svg>
    </View>
  );
}

interface ExampleCardProps {
  title: string;
  category: CareerCategory;
  score: number;
  rotation: `${number}deg`;
  className: string;
}

function ExampleCard({
  title,
  category,
  score,
  rotation,
  className,
}: ExampleCardProps): ReactElement {
  return (
    <View
      className={joinClasses(
        'flex-row items-center gap-3 rounded-card border border-border bg-surface p-3',
        className,
      )}
      style={[shadows.floating, { transform: [{ rotate: rotation }] }]}
    >
      <IconTile {...CATEGORY_STYLES[category]} />
      <View className="mr-2.5">
        <Text variant="small" weight="semibold" allowFontScaling={false}>
          {title}
        </Text>
        <Text variant="small" color="secondary" allowFontScaling={false}>
          Strong
        </Text>
      </View>
      <FitRing score={score} label="Strong" size="small" />
    </View>
  );
}

export function SignInIllustration(): ReactElement {
  return (
    <View aria-hidden className="py-6">
      <ExampleCard
        title="Landscape architect"
        category="agriculture"
        score={86}
        rotation="-3deg"
        className="self-start"
      />
      <ExampleCard
        title="Interior designer"
        category="arts_media"
        score={74}
        rotation="2.5deg"
        className="-mt-0.5 mr-1 self-end"
      />
    </View>
  );
}
