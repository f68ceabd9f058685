import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function CounselorScreen(): ReactElement {
  return <StackScreen title="Counselor" />;
}
