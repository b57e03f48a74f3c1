import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../components/TabBar';
import { useUnreadMessageCount } from '../contexts/MessageQueueContext';
import {
  useCircleSelection,
  useSelectedCircle,
} from '../contexts/SelectedCircleContext';
import { CirclesList } from '../screens/Circles/CirclesList';
import { AlertsScreen } from '../screens/Alerts/AlertsScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { LocationScreen } from '../screens/Location/LocationScreen';
import { MessagesScreen } from '../screens/Messages/MessagesScreen';
import { PlannerScreen } from '../screens/Planner/PlannerScreen';
import { renderSelectedCircleLayout } from './SelectedCircleLayout';
import type { TabParamList } from './types';

const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator<TabParamList>();

function getBadgeOptions(count: number) {
  return {
    tabBarBadge:
      count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count || undefined,
  };
}

/** The root screen: the selected circle's tabs, or the list while there is none. */
export function TabNavigator() {
  return useCircleSelection().selectedCircle ? (
    <CircleTabs />
  ) : (
    <CirclesList isRoot />
  );
}

function CircleTabs() {
  const { activeAlerts } = useSelectedCircle();
  const unreadMessageCount = useUnreadMessageCount();
  const openAlertCount = activeAlerts.filter(
    alert => alert.status === 'open',
  ).length;

  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenLayout={renderSelectedCircleLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={getBadgeOptions(unreadMessageCount)}
      />
      <Tab.Screen name="Location" component={LocationScreen} />
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        options={getBadgeOptions(openAlertCount)}
      />
      <Tab.Screen name="Planner" component={PlannerScreen} />
    </Tab.Navigator>
  );
}
