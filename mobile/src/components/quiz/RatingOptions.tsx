import Heart from 'lucide-react-native/icons/heart';
import Minus from 'lucide-react-native/icons/minus';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, joinClasses, playHaptic, Text, Touchable } from '../ui';

const OPTIONS = [
  { rating: 4, label: 'Love it', icon: Heart },
  { rating: 3, label: 'Like it', icon: ThumbsUp },
  { rating: 2, label: 'Not sure', icon: Minus },
  { rating: 1, label: 'Rather not', icon: ThumbsDown },
  { rating: 0, label: 'No way', icon: X },
];

interface RatingOptionsProps {
  selectedRating: number | undefined;
  isCompact: boolean;
  onSelect: (rating: number) => void;
}

export function RatingOptions({
  selectedRating,
  isCompact,
  onSelect,
}: RatingOptionsProps): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label="Your answer"
      className={isCompact ? 'mt-2 gap-1' : 'mt-5 gap-2.5'}
    >
      {OPTIONS.map(({ rating, label, icon }) => {
        const isSelected = rating === selectedRating;
        const color = isSelected ? 'onAccent' : 'primary';
        return (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={isSelected}
            className={joinClasses(
              'flex-row items-center gap-3.5 rounded-full px-5 py-2',
              isCompact ? 'min-h-touch' : 'min-h-14',
              isSelected ? 'bg-accent' : 'bg-fill',
            )}
            onPress={() => {
              playHaptic('selection');
              onSelect(rating);
            }}
          >
            <Icon icon={icon} size="button" color={color} />
            <Text weight="medium" color={color} className="shrink">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
