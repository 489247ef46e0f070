import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isLeader } from '../../rules/people.js';
import { Icon } from '../components/ui/Icon';
import { usePushMessages } from '../hooks/usePushMessages';
import { useReviewCount } from '../hooks/useReviewCount';
import { DashboardScreen } from '../screens/DashboardScreen';
import { MyWorkScreen } from '../screens/MyWorkScreen';
import { PeopleScreen } from '../screens/PeopleScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { TasksScreen } from '../screens/TasksScreen';
import { useMe } from '../store/profile';
import { TYPE, useColors } from '../theme';

const Tab = createBottomTabNavigator();

const tab = (title, icon) => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }) => (
    <Icon name={icon} size={22} tone={focused ? 'accentIcon' : 'muted'} />
  ),
});

const TabScreens = memo(function TabScreens({ leads, toReview }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  const look = {
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: TYPE.chip,
    tabBarStyle: { height: 62 + insets.bottom, paddingTop: 4 },
    tabBarBadgeStyle: {
      backgroundColor: colors.brand,
      color: colors.ink,
      fontFamily: TYPE.chip.fontFamily,
      fontSize: 11,
    },
  };
  const reviewBadge = toReview > 0 && {
    tabBarBadge: toReview,
    tabBarAccessibilityLabel: `Tasks, ${toReview} to review`,
  };
  return (
    <Tab.Navigator backBehavior="history" screenOptions={look}>
      {leads ? (
        <>
          <Tab.Screen
            name="Dashboard"
            component={DashboardScreen}
            options={tab('Dashboard', 'grid')}
          />
          <Tab.Screen
            name="Tasks"
            component={TasksScreen}
            options={{ ...tab('Tasks', 'check-square'), ...reviewBadge }}
          />
          <Tab.Screen name="People" component={PeopleScreen} options={tab('People', 'users')} />
        </>
      ) : (
        <Tab.Screen
          name="MyWork"
          component={MyWorkScreen}
          options={tab('My tasks', 'check-square')}
        />
      )}
      <Tab.Screen name="Profile" component={ProfileScreen} options={tab('Profile', 'user')} />
    </Tab.Navigator>
  );
});

export function Tabs() {
  const leads = isLeader(useMe());
  const toReview = useReviewCount(leads);
  usePushMessages();
  return <TabScreens leads={leads} toReview={toReview} />;
}
