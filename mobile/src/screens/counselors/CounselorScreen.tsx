import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CounselorDetailSkeleton } from '../../components/counselors/CounselorSkeletons';
import { QueryStatus, ScreenScrollView, StackScreen } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCounselor } from '../../queries/counselors';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { CounselorDetail } from './CounselorDetail';

export function CounselorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOnline = useIsOnline();
  const counselorQuery = useCounselor(id);

  if (counselorQuery.data === null) return <NotFoundScreen />;
  if (counselorQuery.data) return <CounselorDetail counselor={counselorQuery.data} />;
  return (
    <StackScreen isOffline={!isOnline}>
      <ScreenScrollView>
        <QueryStatus
          query={counselorQuery}
          subject="this counselor"
          skeleton={<CounselorDetailSkeleton />}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
