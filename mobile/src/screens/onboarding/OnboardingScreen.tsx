import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function OnboardingScreen(): ReactElement {
  return <StackScreen title="About you" />;
}
