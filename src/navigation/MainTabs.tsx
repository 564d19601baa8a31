import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useMembership } from '@/hooks/app/useMembership';
import type { TabParamList } from '@/routes';

import { getSessionStage, listTabs } from './routeTable';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export const MainTabs = () => {
  const { organisation } = useMembership();
  const tabs = listTabs(getSessionStage(true, organisation), organisation);

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ name, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
};
