import type { LucideIcon } from 'lucide-react-native';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { OUTLOOK_LABELS } from '../../domain/careerLabels';
import type { GrowthOutlook } from '../../generated/api';
import type { Tint } from '../../theme/colors';
import { Tag } from '../ui';

const OUTLOOK_STYLES: Record<GrowthOutlook, { icon: LucideIcon; tint: Tint }> = {
  declining: { icon: TrendingDown, tint: 'orange' },
  stable: { icon: MoveRight, tint: 'blue' },
  growing: { icon: TrendingUp, tint: 'green' },
  fast_growing: { icon: TrendingUp, tint: 'green' },
};

export function OutlookTag({ outlook }: { outlook: GrowthOutlook }): ReactElement {
  return <Tag label={OUTLOOK_LABELS[outlook]} {...OUTLOOK_STYLES[outlook]} />;
}
