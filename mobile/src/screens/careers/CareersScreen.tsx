import type { ReactElement } from 'react';
import { TabScreen } from '../../components/ui';

export function CareersScreen(): ReactElement {
  return <TabScreen title="Careers" />;
}
