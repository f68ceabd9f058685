import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface PageIntroProps {
  title: string;
  description: string;
}

/** The display title and lead sentence that open a page's content. */
export function PageIntro({ title, description }: PageIntroProps): ReactElement {
  return (
    <View className="gap-2 pb-6">
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="secondary">{description}</Text>
    </View>
  );
}
