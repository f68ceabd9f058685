import type { FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { CounselorCard } from '../../components/counselors/CounselorCard';
import { CounselorCardsSkeleton } from '../../components/counselors/CounselorSkeletons';
import { QueryStatus, ScreenList, TabScreen, Text, useIsCompact } from '../../components/ui';
import { listActiveCounselors } from '../../domain/counselors';
import type { Counselor } from '../../generated/api';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAccount } from '../../queries/account';
import { useCounselors } from '../../queries/counselors';

const SUBTITLE = 'AI advisors, each focused on one field.';

export function CounselorsScreen(): ReactElement {
  const isOnline = useIsOnline();
  // With little room, the subtitle scrolls with the list instead of staying in the header.
  const isCompact = useIsCompact();
  const counselorsQuery = useCounselors();
  const specialistId = useAccount().data?.specialistCounselorId;
  const listRef = useRef<FlashListRef<Counselor>>(null);
  useScrollToTop(listRef);

  return (
    <TabScreen
      title="Counselors"
      isOffline={!isOnline}
      toolbar={
        !isCompact && (
          <Text color="secondary" className="-mt-2">
            {SUBTITLE}
          </Text>
        )
      }
    >
      <ScreenList
        ref={listRef}
        data={listActiveCounselors(counselorsQuery.data ?? [], specialistId)}
        keyExtractor={({ id }) => id}
        onRefresh={counselorsQuery.refetch}
        ListHeaderComponent={
          <>
            {isCompact && (
              <Text color="secondary" className="pb-4">
                {SUBTITLE}
              </Text>
            )}
            <QueryStatus
              query={counselorsQuery}
              subject="the counselors"
              skeleton={<CounselorCardsSkeleton />}
            />
          </>
        }
        renderItem={({ item: counselor }) => (
          <View className="pb-2.5">
            <CounselorCard
              counselor={counselor}
              onPress={() => router.navigate(`/counselor/${counselor.id}`)}
            />
          </View>
        )}
      />
    </TabScreen>
  );
}
