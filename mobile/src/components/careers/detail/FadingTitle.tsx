import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { maxFontScale } from '../../../theme/typography';
import { Text } from '../../ui';
import { ScrollFade } from '../ScrollFade';

/** The scroll offset at which the page's own title passes under the header. */
const TITLE_SCROLL_OFFSET = 55;

interface FadingTitleProps {
  title: string;
  scrollOffset: SharedValue<number>;
}

export function FadingTitle({ title, scrollOffset }: FadingTitleProps): ReactElement {
  return (
    <ScrollFade scrollOffset={scrollOffset} startOffset={TITLE_SCROLL_OFFSET}>
      <Text
        weight="medium"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.fixedLayout}
        className="text-center"
      >
        {title}
      </Text>
    </ScrollFade>
  );
}
