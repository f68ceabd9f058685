import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FigureSource } from '../../generated/api';
import { Tag, Touchable } from '../ui';

interface SourceChipsProps {
  sources: FigureSource[];
  onOpen: (careerId: string) => void;
}

export function SourceChips({ sources, onOpen }: SourceChipsProps): ReactElement | null {
  if (sources.length === 0) return null;
  return (
    // The negative margin offsets the part of each touch target that is outside its chip.
    <View role="group" aria-label="Sources" className="-mb-2 -mt-3 flex-row flex-wrap gap-x-1.5">
      {sources.map(({ careerId, title, citation }) => (
        <Touchable
          key={careerId}
          onPress={() => onOpen(careerId)}
          className="min-h-touch max-w-full justify-center"
        >
          <Tag icon={BookOpen} label={`${title} · ${citation}`} />
        </Touchable>
      ))}
    </View>
  );
}
