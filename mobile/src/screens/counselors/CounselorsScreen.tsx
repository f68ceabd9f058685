import type { ReactElement } from 'react';
import { TabScreen } from '../../components/ui';

export function CounselorsScreen(): ReactElement {
  return <TabScreen title="Counselors" />;
}
