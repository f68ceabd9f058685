import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Icon, SectionHeader, Text } from '../../ui';

interface SourcesSectionProps {
  sources: string[];
  onOpenCredits: () => void;
}

export function SourcesSection({ sources, onOpenCredits }: SourcesSectionProps): ReactElement {
  return (
    <>
      <SectionHeader title="Sources" />
      <View className="gap-2">
        {sources.map((source) => (
          <View key={source} className="flex-row gap-2">
            <Icon icon={BookOpen} size="inline" color="secondary" />
            <Text variant="caption" color="secondary" className="flex-1">
              {source}
            </Text>
          </View>
        ))}
        <Text variant="caption" color="secondary" className="mt-1">
          Descriptions are written by AI or taken from the O*NET® database. O*NET® is a trademark of
          USDOL/ETA, which has not approved, endorsed, or tested Metier’s modifications.
        </Text>
      </View>
      <Button
        label="Full credits and license"
        variant="secondary"
        size="small"
        className="mt-4"
        onPress={onOpenCredits}
      />
    </>
  );
}
