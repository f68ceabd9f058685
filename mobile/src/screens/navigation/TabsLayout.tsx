import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Compass from 'lucide-react-native/icons/compass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { TabBar } from '../../components/ui';

const TABS = [
  { routeName: 'index', label: 'Chat', icon: MessageCircle },
  { routeName: 'careers', label: 'Careers', icon: Compass },
  { routeName: 'counselors', label: 'Counselors', icon: UsersRound },
  { routeName: 'profile', label: 'Profile', icon: CircleUserRound },
];

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  function selectTab(index: number): void {
    const route = state.routes[index];
    if (!route) return;
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }
  return <TabBar tabs={TABS} selectedIndex={state.index} onSelect={selectTab} />;
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
