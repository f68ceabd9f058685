import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function ForYouScreen(): ReactElement {
  return <StackScreen title="For you" />;
}
