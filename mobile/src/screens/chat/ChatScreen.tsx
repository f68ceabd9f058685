import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AvatarGroup } from '../../components/counselors/AvatarGroup';
import { Button, EmptyState, IconButton, TabScreen } from '../../components/ui';
import { useConversationList } from '../../hooks/useConversationList';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCounselors } from '../../queries/counselors';
import { usePlans } from '../../queries/plans';
import { shadows } from '../../theme/layout';
import { NextPlanStep } from '../plans/NextPlanStep';
import { ConversationList } from './ConversationList';
import { CounselorPickerSheet } from './CounselorPickerSheet';

export function ChatScreen(): ReactElement {
  const isOnline = useIsOnline();
  const activeList = useConversationList('active');
  const archivedList = useConversationList('archived');
  const counselorsQuery = useCounselors();
  const plansQuery = usePlans();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasConversations = activeList.items.length + archivedList.items.length > 0;
  const queries = [activeList.query, archivedList.query, counselorsQuery, plansQuery];

  return (
    <TabScreen
      title="Chat"
      isOffline={!isOnline}
      action={
        hasConversations && (
          <IconButton
            icon={Archive}
            label="Archived chats"
            onPress={() => router.navigate('/archived')}
          />
        )
      }
      floatingAction={
        // The page color keeps rows from showing through the disabled button.
        <View className="rounded-full bg-page" style={isOnline && shadows.accent}>
          <Button
            label="New chat"
            icon={Plus}
            isDisabled={!isOnline}
            onPress={() => setIsPickerOpen(true)}
          />
        </View>
      }
    >
      <ConversationList
        {...activeList}
        header={<NextPlanStep />}
        onRefresh={() => Promise.all(queries.map((query) => query.refetch()))}
        emptyState={
          <EmptyState
            illustration={<AvatarGroup counselors={counselorsQuery.data ?? []} />}
            title={
              hasConversations ? 'All your chats are archived.' : 'Start your first conversation.'
            }
            message="Explore what suits you, or plan the next step in the job you have."
          />
        }
      />
      <CounselorPickerSheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
    </TabScreen>
  );
}
