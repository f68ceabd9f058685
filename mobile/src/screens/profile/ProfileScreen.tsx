import type { ReactElement } from 'react';
import { TabScreen } from '../../components/ui';

export function ProfileScreen(): ReactElement {
  return <TabScreen title="Profile" />;
}
